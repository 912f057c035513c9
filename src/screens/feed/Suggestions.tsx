import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import type { Colleague } from '../../../contract/feed';
import { Group } from '../../components/Group';
import { Footnote } from '../../components/Page';
import { PersonRow } from '../../components/PersonRow';
import { useWords } from '../../components/useWords';
import { useColleagues } from '../../redux/feed/endpoints';
import { useIsOnline } from '../../redux/hooks';

const PAUSE_MS = 200;
const SHOWN = 6;

interface Props {
  query: string;
  /** Ids that are not offered. */
  except?: string[];
  onPick: (colleague: Colleague) => void;
}

function Found({ query, except = [], onPick }: Props) {
  const { t, loadFailure } = useWords();
  const isOnline = useIsOnline();
  const { data, failure } = useColleagues({ query: { q: query } });
  const found = data?.filter(({ id }) => !except.includes(id)).slice(0, SHOWN);
  if (!found?.length)
    return (
      <Footnote>
        {found
          ? t('mention.nobody')
          : failure
            ? loadFailure(failure, isOnline)
            : t('common.loading')}
      </Footnote>
    );
  return (
    <Group>
      {found.map(colleague => (
        <PersonRow key={colleague.id} person={colleague} onPress={() => onPick(colleague)} />
      ))}
    </Group>
  );
}

/** Colleagues whose name starts so. The server is asked once typing pauses. */
export function Suggestions({ query, ...rest }: Props) {
  const [settled, setSettled] = useState<string>();
  const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);
  useEffect(() => {
    settle(query.trim());
    return () => settle.cancel();
  }, [query, settle]);
  return settled !== undefined && <Found query={settled} {...rest} />;
}
