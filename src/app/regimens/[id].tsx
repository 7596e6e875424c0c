import { RegimenFormScreen } from '@/components/dose/regimen-form-screen';
import { RowFromRoute } from '@/components/shared/row-from-route';

export default function EditRegimenRoute() {
  return (
    <RowFromRoute table="regimens">
      {(regimen) => <RegimenFormScreen regimen={regimen} />}
    </RowFromRoute>
  );
}
