import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { outfitPlace } from '@/constants/anchors';
import { COMPANION_ART, type Mood, OUTFIT_ART } from '@/constants/art';
import type { CompanionLook } from '@/hooks/useCompanion';

interface Props {
  look: Pick<CompanionLook, 'id' | 'stage' | 'outfitId'>;
  mood?: Mood;
  /** The faces that stay loaded, so that a change between them never flickers. */
  moods?: Mood[];
  size: number;
}

/** A still companion in its outfit. */
export function CompanionArt({
  look: { id, stage, outfitId },
  mood = 'calm',
  moods = [mood],
  size,
}: Props): ReactElement {
  const place = outfitId && outfitPlace(id, stage, outfitId);
  return (
    <View testID={`companion-${mood}`} style={{ width: size, height: size }}>
      {moods.map((face, index) => (
        <Art
          key={index}
          source={COMPANION_ART[id][stage][face]}
          size={size}
          style={{ position: 'absolute', opacity: face === mood ? 1 : 0 }}
        />
      ))}
      {place && (
        <Art
          source={OUTFIT_ART[outfitId]}
          size={place.size * size}
          style={{ position: 'absolute', left: place.x * size, top: place.y * size }}
        />
      )}
    </View>
  );
}
