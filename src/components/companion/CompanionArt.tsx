import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Art } from '@/components/ui/Art';
import { COMPANION_ART, OUTFIT_ART, outfitPlace, type Mood } from '@/constants/art';
import type { CompanionLook } from '@/hooks/useCompanion';

interface Props {
  look: Pick<CompanionLook, 'id' | 'stage' | 'outfitId'>;
  mood?: Mood;
  size: number;
}

/** A still companion in its outfit. */
export function CompanionArt({ look: { id, stage, outfitId }, mood = 'calm', size }: Props): ReactElement {
  const place = outfitId && outfitPlace(id, stage, outfitId);
  return (
    <View style={{ width: size, height: size }}>
      <Art source={COMPANION_ART[id][stage][mood]} size={size} />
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
