import type { Core } from '../app/Core';

export type TrackerDependencies = Omit<Core, 'tracker' | 'close'>;
