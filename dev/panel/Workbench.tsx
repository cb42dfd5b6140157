import { useEffect, useState } from 'react';
import { partsOf } from '../../src/rules/connection/endpoint';
import type { ConnectionWithSecrets } from '../../src/types/connection';
import { callBridge } from '../bridge/client';
import type { Stage } from '../bridge/protocol';
import { BARE, PAUSED, type PreviewHandle } from '../preview/handle';
import Choice from './Choice';
import DeviceSwitches from './DeviceSwitches';
import { addPastDays } from './pastDays';

import './workbench.css';

const SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  Tablet: { width: 1024, height: 768 },
  'Tablet, upright': { width: 768, height: 1024 },
};

/** The dev panel, beside a frame that gives the app a window of a device's size. */
export default function Workbench() {
  const [stage, setStage] = useState<ReturnType<Stage['describe']>>();
  const [size, setSize] = useState(SIZES.Phone);
  const [run, setRun] = useState<{
    count: number;
    setup?: ConnectionWithSecrets;
  }>({
    count: 0,
  });
  const [preview, setPreview] = useState<PreviewHandle>();

  useEffect(() => {
    callBridge('describe').then(setStage);
  }, [run]);

  const relaunch = (setup?: ConnectionWithSecrets) =>
    setRun(({ count }) => ({ count: count + 1, setup }));

  async function launchIn(frame: HTMLIFrameElement) {
    const loaded = await frame.contentWindow!.preview;
    // A frame that reloaded by itself has launched already.
    if (frame.contentWindow!.location.href.endsWith(PAUSED)) {
      await Promise.resolve(
        run.setup && loaded.saveConnection(run.setup),
      ).catch(console.error);
      loaded.launch();
    }
    setPreview(loaded);
  }

  return (
    <div className="workbench">
      <aside>
        <h1>Bartizan preview</h1>
        {stage && (
          <>
            <button className="main" onClick={() => relaunch(stage.setup)}>
              Connect to the stand-ins
            </button>
            <Choice
              label="Scenario"
              value={stage.scenario}
              options={Object.fromEntries(
                stage.scenarios.map(name => [name, name]),
              )}
              onChange={name => callBridge('play', name).then(() => relaunch())}
            />
            {partsOf(stage.setup).map(([name, { url, username, password }]) => (
              <section key={name}>
                <h2>{name}</h2>
                <code>{url}</code>
                <code>{username}</code>
                <code>{password}</code>
              </section>
            ))}
          </>
        )}
        <h2>Device</h2>
        <Choice label="Size" value={size} options={SIZES} onChange={setSize} />
        {preview && <DeviceSwitches preview={preview} />}
        <button
          onClick={async () => {
            await preview?.device.sql(addPastDays());
            relaunch();
          }}
        >
          Add 30 days of history
        </button>
        <button onClick={() => relaunch()}>Relaunch the app</button>
        <a href={BARE}>Open the app alone</a>
      </aside>
      <main>
        <iframe
          key={run.count}
          title="Bartizan"
          src={PAUSED}
          {...size}
          onLoad={event => launchIn(event.currentTarget)}
        />
      </main>
    </div>
  );
}
