import { RowFromRoute } from '@/components/shared/row-from-route';
import { ShotFormScreen } from '@/components/shots/shot-form-screen';

export default function EditShotRoute() {
  return (
    <RowFromRoute table="shots">
      {(shot) => <ShotFormScreen shot={shot} />}
    </RowFromRoute>
  );
}
