type Versioned = { id: string; version: number };

/** Add each of `entities` that is newer than its cached copy. Returns `entitiesById` if none is. */
export function mergeByVersion<Entity extends Versioned>(
  entitiesById: Record<string, Entity>,
  entities: Entity[],
): Record<string, Entity> {
  const newerEntries = entities
    .filter(({ id, version }) => version > (entitiesById[id]?.version ?? -1))
    .map((entity) => [entity.id, entity] as const);
  if (newerEntries.length === 0) return entitiesById;
  return { ...entitiesById, ...Object.fromEntries(newerEntries) };
}
