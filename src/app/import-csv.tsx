import { ImportCsvScreen } from '@/components/csv/import-csv-screen';

export default function ImportCsvRoute() {
  return <ImportCsvScreen />;
}
