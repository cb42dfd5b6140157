import { useSyncExternalStore } from 'react';
import type { Conditions } from '../device/conditions';
import type { PreviewHandle } from '../preview/handle';
import Choice from './Choice';

type Switch = {
  [Name in keyof Conditions]-?: [
    Name,
    string,
    Record<string, Conditions[Name]>,
  ];
}[keyof Conditions];

const SWITCHES: Switch[] = [
  [
    'network',
    'Network',
    { 'Wi-Fi': 'other', 'Mobile data': 'cellular', None: 'none' },
  ],
  [
    'transportFailure',
    'Local access',
    { Allowed: undefined, Refused: 'local_network_denied' },
  ],
  [
    'biometrics',
    'Biometrics',
    {
      Ready: 'ready',
      'Not enrolled': 'notEnrolled',
      'Locked out': 'lockedOut',
      'Not allowed': 'refused',
      'No sensor': 'unsupported',
    },
  ],
  ['promptOutcome', 'Prompts', { Pass: 'passed', Fail: 'failed' }],
  ['hasPasscode', 'Passcode', { Set: true, 'Not set': false }],
  ['diskFull', 'Storage', { 'Has room': false, Full: true }],
];

export default function DeviceSwitches({
  preview,
}: {
  preview: PreviewHandle;
}) {
  const { device, onDeviceChange } = preview;
  const conditions = useSyncExternalStore(onDeviceChange, device.conditions);

  return (
    <>
      {SWITCHES.map(([name, label, options]) => (
        <Choice<unknown>
          key={name}
          label={label}
          options={options}
          value={conditions[name]}
          onChange={value => device.set({ [name]: value })}
        />
      ))}
      <button onClick={() => device.leaveFor(120_000)}>
        Leave for two minutes
      </button>
    </>
  );
}
