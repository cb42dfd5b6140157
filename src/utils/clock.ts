/** A clock that was set back counts as time passed too, so that it keeps nothing fresh for long. */
export const msSince = (time: number): number => Math.abs(Date.now() - time);
