export interface AddressParts {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
}

/** A route's path with its values filled in. An empty one is left out of the query. */
export function addressOf(template: string, { params = {}, query = {} }: AddressParts): string {
  const path = template.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value = '']) =>
    value === '' ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}
