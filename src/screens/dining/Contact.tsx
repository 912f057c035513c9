import { useDispatch } from 'react-redux';
import type { Venue } from '../../../contract/dining';
import { dialled } from '../../../contract/dining.rules';
import { Group } from '../../components/Group';
import { ActionRow } from '../../components/Row';
import { useWords } from '../../components/useWords';
import { linkOpened } from '../../redux/device/saga';
import { directionsTo } from '../../utils/places';

export function Contact({ venue }: { venue: Venue }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const open = (url: string) => () => dispatch(linkOpened({ url }));
  return (
    <Group>
      <ActionRow
        icon="navigation"
        title={t('dining.directions')}
        detail={venue.address}
        onPress={open(directionsTo(venue))}
      />
      {venue.phone !== null && (
        <ActionRow
          icon="phone"
          title={t('dining.call')}
          detail={venue.phone}
          onPress={open(`tel:${dialled(venue.phone)}`)}
        />
      )}
    </Group>
  );
}
