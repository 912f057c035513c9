import { restoreRoutes } from '../../contract/restore';
import { postAsOperator } from './operator';

export async function releaseStock(): Promise<void> {
  const { released } = await postAsOperator(
    '/operator/stock/release',
    restoreRoutes['POST /operator/stock/release'].reply,
  );
  console.log(`${released} gift cards are no longer held.`);
}
