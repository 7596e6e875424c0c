import { ExportScreen } from '@/components/transfer/export-screen';

export default function ExportRoute() {
  return <ExportScreen />;
}
