/** The carousel's libraries are a fifth of the app, so a browser fetches them after Home has shown. */
import { createElement, lazy, Suspense, type ReactNode } from 'react';
import type { PagesProps } from './swipedPages';

/** Until they come, or if they never do, the buttons still turn the pages. */
const CurrentPage = ({ pages, current }: PagesProps): ReactNode => pages[current];

const SwipedPages = lazy(() =>
  import('./swipedPages').then(
    loaded => ({ default: loaded.SwipedPages as typeof CurrentPage }),
    () => ({ default: CurrentPage }),
  ),
);

export const Pages = (props: PagesProps) =>
  createElement(
    Suspense,
    { fallback: createElement(CurrentPage, props) },
    createElement(SwipedPages, props),
  );
