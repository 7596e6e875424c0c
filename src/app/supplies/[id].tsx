import { ProGate } from '@/components/pro/pro-gate';
import { RowFromRoute } from '@/components/shared/row-from-route';
import { PenFormScreen } from '@/components/supplies/pen-form-screen';

export default function EditPenRoute() {
  return (
    <ProGate route="/supplies">
      <RowFromRoute table="pens">
        {(pen) => <PenFormScreen pen={pen} />}
      </RowFromRoute>
    </ProGate>
  );
}
