import type { Reply } from '../../../contract/routes';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import type { Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';

export function CompanyForm({
  company,
  onClose,
}: {
  company?: Reply<'GET /admin/companies/:id'>;
  onClose: Close;
}) {
  const { t } = useWords();
  return (
    <FormDialog
      title={t(company ? 'company.edit' : 'company.add')}
      initial={{
        name: company?.name ?? '',
        emailDomains: company?.emailDomains.join(', ') ?? '',
        country: company?.country ?? '',
        logoUrl: company?.logoUrl ?? '',
      }}
      fields={[
        { name: 'name', label: t('field.name'), required: true },
        {
          name: 'emailDomains',
          label: t('company.domains'),
          hint: t('company.domainsHint'),
          required: true,
        },
        { name: 'country', label: t('company.country') },
        { name: 'logoUrl', label: t('field.logo'), as: 'logo' },
      ]}
      save={({ all, changed, key }) =>
        company
          ? call('PATCH /admin/companies/:id', { params: { id: company.id }, body: changed })
          : call('POST /admin/companies', { body: all }, key)
      }
      onClose={onClose}
    />
  );
}
