import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { TOPICS, type Db } from '../services/storage/database';
import type { Failure } from '../types/failure';
import { fromWorkflow } from './fromWorkflow';

/** Reads of the database. Each names its topics as tags, and reloads after any write to them. */
export const localApi = createApi({
  reducerPath: 'local',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TOPICS,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export const fromDatabase = <Arg, T>(read: (db: Db, arg: Arg) => Promise<T>) =>
  fromWorkflow<Arg, T>(({ database }, arg) =>
    database.read(db => read(db, arg)),
  );
