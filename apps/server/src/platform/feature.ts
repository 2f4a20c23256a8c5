import type { Contract, LiveRows, RowEntity } from '@approval/domain';
import type { AnyRouter } from '@orpc/server';
import type { FastifyInstance } from 'fastify';
import type { Services } from './services.ts';

export type Stop = () => Promise<void> | void;

/** Reads the current rows for a live frame, in contract shapes. An id left out counts as deleted. */
export type RowReaders = {
  [E in RowEntity]?: (services: Services, workspaceId: string, ids: string[]) => Promise<LiveRows[E][]>;
};

export type Routes = { [Group in keyof Contract]?: { [Name in keyof Contract[Group]]: AnyRouter } };

export type Feature = {
  routes?: Routes;
  rows?: RowReaders;
  /** Adds routes that are not JSON calls. Body parsers added here stay within the feature. */
  http?(app: FastifyInstance, services: Services, routes: Routes): Promise<void> | void;
  /** Told of every finished request. */
  onResponse?(route: string, status: number, milliseconds: number): void;
  /** Starts workers, schedules and connections. */
  start?(services: Services): Promise<Stop | undefined>;
};
