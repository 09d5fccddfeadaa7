import { PagedList } from '../../../components/ui';
import { useReports } from '../../../hooks/operations/useReports';
import { getErrorMessage } from '../../../utils/errorMessage';
import { ReportCard } from './ReportCard';

export function ReportList({ filter, ...listProps }) {
  const query = useReports(filter);
  return (
    <PagedList
      query={query}
      errorMessage={getErrorMessage(query.error)}
      renderItem={({ item, index }) => <ReportCard report={item} index={index} />}
      {...listProps}
    />
  );
}
