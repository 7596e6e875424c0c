import { RowFromRoute } from '@/components/shared/row-from-route';
import { WeightFormScreen } from '@/components/weight/weight-form-screen';

export default function EditWeightRoute() {
  return (
    <RowFromRoute table="weights">
      {(entry) => <WeightFormScreen entry={entry} />}
    </RowFromRoute>
  );
}
