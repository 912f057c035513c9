import { Paper, Title } from '@mantine/core';
import { useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { Figures, Loaded } from '../../parts/Page';

const TALLEST_BAR_REM = 8;

export function Adoption({ companyId }: { companyId?: string }) {
  const { t, number, shortDay } = useWords();
  return (
    <Loaded query={useRead('GET /admin/adoption', { query: { companyId } })}>
      {({ people, joined, active, weeks }) => {
        const most = Math.max(1, ...weeks.map(week => week.people));
        return (
          <>
            <Figures
              figures={[
                [t('page.people'), number(people)],
                [t('adoption.joined'), number(joined)],
                [t('adoption.active'), number(active)],
              ]}
            />
            <Paper p="md" pb={0}>
              <Title order={2}>{t('adoption.weekly')}</Title>
              <ol className="bars">
                {weeks.map(({ monday, people: count }) => (
                  <li key={monday}>
                    {number(count)}
                    <div
                      className="bar"
                      style={{ height: `${(TALLEST_BAR_REM * count) / most}rem` }}
                    />
                    <time dateTime={monday}>{shortDay(monday)}</time>
                  </li>
                ))}
              </ol>
            </Paper>
          </>
        );
      }}
    </Loaded>
  );
}
