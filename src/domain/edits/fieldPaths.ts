import { isPlainObject } from 'es-toolkit';

export function getFieldValue(source: unknown, path: string): unknown {
  let value = source;
  for (const key of path.split('.')) {
    value = isPlainObject(value) ? value[key] : undefined;
  }
  return value;
}

/** Returns a copy of `source` with `value` at `path`. */
export function setFieldValue(
  source: unknown,
  path: string,
  value: unknown,
): Record<string, unknown> {
  const [key = '', ...childKeys] = path.split('.');
  const fields = isPlainObject(source) ? source : {};
  const child =
    childKeys.length > 0 ? setFieldValue(fields[key], childKeys.join('.'), value) : value;
  return { ...fields, [key]: child };
}

/** Lists the leaves of `fields` as [path, value] pairs. An array is one leaf. */
export function listFieldValues(fields: object, prefix: string = ''): [string, unknown][] {
  return Object.entries(fields).flatMap(([key, value]): [string, unknown][] => {
    if (isPlainObject(value)) {
      return listFieldValues(value, `${prefix}${key}.`);
    }
    return value === undefined ? [] : [[`${prefix}${key}`, value]];
  });
}
