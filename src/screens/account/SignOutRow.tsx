import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionRow } from '../../components/Row';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWords } from '../../components/useWords';
import { sessionEnded } from '../../redux/auth/slice';
import { useHasLeft } from '../../redux/hooks';

/** For a leaver, one tap must not cost them the only way to their points. */
export function SignOutRow() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const hasLeft = useHasLeft();
  const [isWarned, setWarned] = useState(false);
  const warning = isWarned ? t('role.noWayBack') : undefined;
  useAnnouncement(warning);
  return (
    <ActionRow
      icon={isWarned ? 'alert-triangle' : 'log-out'}
      color={isWarned ? 'bad' : 'tint'}
      title={t(isWarned ? 'role.signOutAnyway' : 'more.signOut')}
      detail={warning}
      onPress={() =>
        hasLeft && !isWarned ? setWarned(true) : dispatch(sessionEnded({ by: 'user' }))
      }
    />
  );
}
