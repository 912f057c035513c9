import { useSearchParams } from 'react-router';

/** A page's filters live in its address, so a reload, a link and Back all keep them. */
export function useFilters() {
  const [params, setParams] = useSearchParams();
  return {
    text: (name: string) => params.get(name) ?? '',
    /** A value that is not among the choices counts as none. */
    oneOf: <Value extends string>(name: string, choices: readonly Value[]) =>
      choices.find(choice => choice === params.get(name)),
    set(values: Record<string, string>, { replace = false } = {}) {
      // The address itself, since a render may not have caught up with an earlier change.
      const next = new URLSearchParams(location.search);
      for (const [name, value] of Object.entries(values)) {
        if (value) next.set(name, value);
        else next.delete(name);
      }
      setParams(next, { replace });
    },
  };
}
