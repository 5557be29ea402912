import { formatTagCode, getTagPayload } from '@putlog/domain';
import { create as createQrCode } from 'qrcode';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../../theme/colors';

const QUIET_ZONE_MODULE_COUNT = 4;

/** Black on white in both colour schemes, so that a camera can read it. */
export const TagQrCode = memo(function TagQrCode({
  code,
  size,
}: {
  code: string;
  size: number;
}): ReactNode {
  const { modules } = createQrCode(getTagPayload(code), { errorCorrectionLevel: 'H' });
  const extent = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  const path = Array.from(modules.data, (isDark, index) => {
    const x = QUIET_ZONE_MODULE_COUNT + (index % modules.size);
    const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / modules.size);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  }).join('');
  return (
    <View accessible role="img" aria-label={`QR code of tag ${formatTagCode(code)}`}>
      <Svg width={size} height={size} viewBox={`0 0 ${extent} ${extent}`}>
        <Rect width={extent} height={extent} rx={2} fill={FIXED_COLORS.white} />
        <Path d={path} fill={FIXED_COLORS.black} />
      </Svg>
    </View>
  );
});
