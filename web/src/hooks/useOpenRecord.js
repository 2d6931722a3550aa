import { useLocation, useNavigate, useParams } from 'react-router';

/** The record that the URL opens beside a section's list. Opening or closing one keeps the filters. */
export function useOpenRecord(sectionPath) {
  const { recordId } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();

  return {
    recordId,
    getRecordUrl: (record) => `${sectionPath}/${record.id}${search}`,
    closeRecord: () => navigate(`${sectionPath}${search}`),
  };
}
