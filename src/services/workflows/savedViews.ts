import { nanoid } from 'nanoid/non-secure';
import { tidyViewName, viewNameProblem } from '../../rules/savedViews';
import type {
  ListView,
  SavedView,
  ViewNameProblem,
} from '../../types/savedView';
import type { Db } from '../storage/database';
import {
  insertSavedView,
  readSavedViews,
  removeSavedView,
  writeSavedViewName,
} from '../storage/savedViews';
import type { Runtime } from './runtime';

/** What was wrong with the name, if nothing was written because of it. */
export type Naming = Promise<ViewNameProblem | undefined>;

/** The check and the write share a transaction, so two saves at once cannot take the same name. */
function writeNamed(
  { database }: Runtime,
  { id, screen }: Pick<SavedView, 'id' | 'screen'>,
  typedName: string,
  write: (db: Db, name: string) => Promise<void>,
): Naming {
  const name = tidyViewName(typedName);

  return database.write(['savedViews'], async db => {
    const otherNames = (await readSavedViews(db))
      .filter(other => other.screen === screen && other.id !== id)
      .map(other => other.name);
    const problem = viewNameProblem(name, otherNames);
    if (!problem) {
      await write(db, name);
    }
    return problem;
  });
}

export function saveView(
  runtime: Runtime,
  { screen, filters, sort }: ListView,
  typedName: string,
): Naming {
  const view = {
    id: nanoid(),
    screen,
    filters: { ...filters, window: undefined },
    sort,
    createdAt: new Date().toISOString(),
  };
  return writeNamed(runtime, view, typedName, (db, name) =>
    insertSavedView(db, { ...view, name }),
  );
}

export const renameView = (
  runtime: Runtime,
  view: SavedView,
  typedName: string,
): Naming =>
  writeNamed(runtime, view, typedName, (db, name) =>
    writeSavedViewName(db, view.id, name),
  );

export const deleteView = ({ database }: Runtime, id: string): Promise<void> =>
  database.write(['savedViews'], db => removeSavedView(db, id));
