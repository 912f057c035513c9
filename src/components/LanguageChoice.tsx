import { useDispatch } from 'react-redux';
import { LANGUAGE_NAMES } from '../../contract/locale';
import { LOCALES } from '../../contract/rules';
import { languageChosen } from '../redux/auth/slice';
import { useAppSelector } from '../redux/hooks';
import { Group } from './Group';
import { TextRow } from './Row';
import { useWords } from './useWords';

export function LanguageChoice() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const locale = useAppSelector(state => state.session.locale);
  return (
    <Group title={t('common.language')} isChoice>
      {LOCALES.map(each => (
        <TextRow
          key={each}
          title={LANGUAGE_NAMES[each]}
          checked={each === locale}
          onPress={() => dispatch(languageChosen(each))}
        />
      ))}
    </Group>
  );
}
