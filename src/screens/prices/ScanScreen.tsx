import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { readBarcode } from '../../../contract/prices.rules';
import { Button } from '../../components/Button';
import { Field, FieldError } from '../../components/Field';
import { Form } from '../../components/Form';
import { Scanner } from '../../components/Scanner';
import { Screen, Title } from '../../components/Screen';
import { Placeholder } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useBarcode } from '../../redux/prices/endpoints';
import { pickPhotos } from '../../services/photoPicker';
import { barcodesIn } from '../../services/scanner';
import { nameOfBarcode } from '../../services/upcItemDb';

/** Our own quotes are asked first, and then UPCitemdb. It leads on by itself. */
function LookUp({ code }: { code: string }) {
  const navigation = useNavigation();
  // An answer from an earlier scan may be out of date.
  const [startedAt] = useState(Date.now);
  const query = useBarcode({ params: { code } }, { follows: { startedAt } });
  const { productKey, lookUpUrl } = (query.readAt ?? 0) >= startedAt ? (query.data ?? {}) : {};
  useEffect(() => {
    let isWanted = true;
    if (productKey) navigation.dispatch(StackActions.replace('Product', { id: productKey }));
    else if (lookUpUrl) {
      void nameOfBarcode(lookUpUrl).then(
        name =>
          isWanted &&
          navigation.dispatch(StackActions.popTo('Prices', { ...name, scan: String(Date.now()) })),
      );
    }
    return () => {
      isWanted = false;
    };
  }, [navigation, productKey, lookUpUrl]);
  return <Placeholder query={query} />;
}

function Ways({ onCode }: { onCode: (code: string) => void }) {
  const { t } = useWords();
  const [typed, setTyped] = useState('');
  const [fault, setFault] = useState<'digits' | 'picture'>();
  function take(codes: string[], orFault?: typeof fault) {
    const code = codes.map(readBarcode).find(Boolean);
    if (code) onCode(code);
    else if (orFault) setFault(orFault);
  }
  async function readPicture() {
    const picked = await pickPhotos('gallery', 1);
    const [uri] = typeof picked === 'string' ? [''] : picked;
    if (uri !== undefined) take(uri ? await barcodesIn(uri).catch(() => []) : [], 'picture');
  }
  return (
    <>
      <Scanner onCodes={take} />
      <Button look="secondary" label={t('scan.picture')} onPress={() => void readPicture()} />
      <FieldError error={fault === 'picture' ? t('scan.noneInPicture') : undefined} />
      <Field
        label={t('scan.digits')}
        error={fault === 'digits' ? t('scan.badDigits') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => take([typed], 'digits')}
        inputMode="numeric"
        maxLength={30}
      />
      <Button label={t('scan.lookUp')} onPress={() => take([typed], 'digits')} />
    </>
  );
}

export function ScanScreen() {
  const { t } = useWords();
  const [code, setCode] = useState<string>();
  return (
    <Screen>
      <Form>
        <Title detail={code}>{t('scan.title')}</Title>
        {code ? (
          <LookUp code={code} />
        ) : (
          <Ways onCode={found => setCode(first => first ?? found)} />
        )}
      </Form>
    </Screen>
  );
}
