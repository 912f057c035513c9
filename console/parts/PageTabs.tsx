import { Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFilters } from './useFilters';

/** The open tab is in the address, and the first is the default. Each starts with no search or sort. */
export function PageTabs<Name extends string>({
  panels,
  labelOf,
}: {
  panels: Record<Name, ReactNode>;
  labelOf: (name: NoInfer<Name>) => string;
}) {
  const filters = useFilters();
  const names = Object.keys(panels) as Name[];
  return (
    <Tabs
      value={filters.oneOf('tab', names) ?? names[0]}
      keepMounted={false}
      onChange={next => filters.set({ tab: next ?? '', q: '', sort: '', order: '' })}
      styles={{ panel: { paddingTop: '1rem' } }}
    >
      <Tabs.List>
        {names.map(name => (
          <Tabs.Tab key={name} value={name}>
            {labelOf(name)}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {names.map(name => (
        <Tabs.Panel key={name} value={name}>
          {panels[name]}
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
