import pg from 'pg';

/** Returns the name of the constraint that `error` reports, if it is a constraint violation. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}
