import { PagedList } from '../../../components';
import { useReports } from '../../../hooks/useReports';
import { getErrorMessage } from '../../../utils/errorMessage';
import { ReportCard } from './ReportCard';

export function ReportList({ filter, ...listProps }) {
  const query = useReports(filter);
  return (
    <PagedList
      query={query}
      errorMessage={query.error && getErrorMessage(query.error)}
      renderItem={({ item }) => <ReportCard report={item} />}
      {...listProps}
    />
  );
}
