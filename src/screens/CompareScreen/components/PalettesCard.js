// Both palettes, with each color's pigment, hex code and share.
import { getPigment } from '../../../color/pigments';
import { Card } from '../../../components/Card';
import { ShareList } from './ShareList';
import { SideColumns } from './SideColumns';

function PaletteReading({ side }) {
  const shares = side.analysis.palette.map(({ hex, weight, pigmentId }) => ({
    hex,
    weight,
    label: getPigment(pigmentId).name,
    detail: hex,
  }));
  return <ShareList shares={shares} />;
}

export function PalettesCard({ sides }) {
  return (
    <Card title="Palettes">
      <SideColumns sides={sides} Reading={PaletteReading} />
    </Card>
  );
}
