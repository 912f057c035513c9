import { useSearchParams } from 'react-router';

const dayIn = (text: string | null) => /^2\d{3}-\d\d-\d\d$/.exec(text ?? '')?.[0];

/** A page's filters live in its address, so a reload, a link and Back all keep them. */
export function useFilters() {
  const [params, setParams] = useSearchParams();
  return {
    text: (name: string) => params.get(name) ?? '',
    /** A value that is not among the choices counts as none. */
    oneOf: <Value extends string>(name: string, choices: readonly Value[]) =>
      choices.find(choice => choice === params.get(name)),
    /** What `DayFilters` hold. A year that is still being typed counts as none. */
    days: () => ({ from: dayIn(params.get('from')), to: dayIn(params.get('to')) }),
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
