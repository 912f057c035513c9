import { useState } from 'react';
import { useDispatch } from 'react-redux';
import type { User } from '../../../contract/account';
import { LEAVER_TYPE, NOTIFICATION_TYPES } from '../../../contract/notifications.rules';
import type { Input } from '../../../contract/routes';
import { Group } from '../../components/Group';
import { FailureNotice } from '../../components/Notice';
import { Footnote } from '../../components/Page';
import { PushOffer } from '../../components/PushOffer';
import { SwitchRow } from '../../components/SwitchRow';
import { useWords } from '../../components/useWords';
import { accountChanged } from '../../redux/auth/slice';
import { useWrite } from '../../redux/writes/useWrite';

interface Props {
  title: string;
  detail: string;
  isOn: boolean;
  change: (isOn: boolean) => Input<'PATCH /me'>['body'];
}

/** It moves at once, and moves back if the change is not saved. */
function AccountSwitch({ isOn, change, ...words }: Props) {
  const dispatch = useDispatch();
  const { send, isBusy, failure } = useWrite('PATCH /me');
  const [wanted, setWanted] = useState<boolean>();
  if (!isBusy && wanted !== undefined && (failure || wanted === isOn)) setWanted(undefined);

  async function turn(to: boolean) {
    if (isBusy) return;
    setWanted(to);
    await send({ body: change(to) });
    dispatch(accountChanged());
  }
  return (
    <>
      <SwitchRow {...words} isOn={wanted ?? isOn} onChange={to => void turn(to)} />
      <FailureNotice failure={failure} />
    </>
  );
}

export function AlertSwitches({ user }: { user: User }) {
  const { t } = useWords();
  const types = user.status === 'left' ? ([LEAVER_TYPE] as const) : NOTIFICATION_TYPES;
  return (
    <>
      <Group title={t('inbox.title')}>
        {types.map(type => (
          <AccountSwitch
            key={type}
            title={t(`notify.${type}`)}
            detail={t(`notifyHint.${type}`)}
            isOn={user.notifications[type]}
            change={isOn => ({ notifications: { [type]: isOn } })}
          />
        ))}
      </Group>
      <Footnote>{t('settings.togglesHint')}</Footnote>
      <PushOffer />
      <Group>
        <AccountSwitch
          title={t('settings.emailAlerts')}
          detail={t('settings.emailAlertsHint')}
          isOn={user.emailAlerts}
          change={emailAlerts => ({ emailAlerts })}
        />
      </Group>
    </>
  );
}
