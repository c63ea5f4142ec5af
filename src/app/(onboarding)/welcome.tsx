import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CompanionArt } from '@/components/companion/CompanionArt';
import { PageDots } from '@/components/onboarding/PageDots';
import { RestoreOffer } from '@/components/onboarding/RestoreOffer';
import { TargetChoice } from '@/components/onboarding/TargetChoice';
import { WelcomeCard } from '@/components/onboarding/WelcomeCard';
import { Petals } from '@/components/rewards/Petals';
import { Art } from '@/components/ui/Art';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPOT_ART } from '@/constants/art';
import { TEXT_LIMITS } from '@/constants/limits';
import { SIZE, SPACE } from '@/constants/theme';
import { finishOnboarding } from '@/domain/profile/profile';
import { isProblem, readName } from '@/domain/text/text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useT } from '@/hooks/useT';
import { dispatch } from '@/store/records/recordStore';
import { hintFor } from '@/store/ui/textHints';
import type { BloomTarget } from '@/types/records';

const PAGES = ['welcome', 'companion', 'bloom'] as const;
const SPROUT = { id: 'blossom', stage: 'baby', outfitId: null } as const;

export default function Welcome(): ReactElement {
  const t = useT();
  const [index, setIndex] = useState(0);
  const [text, setText] = useState<string>(t('onboarding.suggestedName'));
  const [hint, setHint] = useState<string | null>(null);
  const [target, setTarget] = useState<BloomTarget>(5);
  const page = PAGES[index];
  const retreat = (): void => setIndex(index - 1);
  useAndroidBack(index > 0, retreat);

  function advance(): void {
    const name = readName(text, TEXT_LIMITS.nickname);
    if (page === 'welcome') return setIndex(1);
    if (isProblem(name)) return setHint(hintFor(name));
    if (page === 'companion') return setIndex(2);
    dispatch((context) => finishOnboarding(context, name, target));
  }

  const pictures = {
    welcome: (size: number) => <Art source={SPOT_ART.steps} size={size} />,
    companion: (size: number) => <CompanionArt look={SPROUT} mood="glad" size={size} />,
    bloom: (size: number) => <Petals size={size * 0.9} petals={target} filled={target} />,
  };
  const header = (
    <View style={styles.header}>
      <View style={styles.dots}>
        <PageDots
          page={index}
          pages={PAGES.length}
          label={t('onboarding.page', { page: index + 1, pages: PAGES.length })}
        />
      </View>
      {index > 0 && <IconButton testID="back" icon="chevron-back" label={t('common.back')} onPress={retreat} />}
    </View>
  );
  const dock = (
    <View style={styles.dock}>
      <Button
        testID={page === 'bloom' ? 'onboarding-done' : 'onboarding-next'}
        label={t(page === 'bloom' ? 'onboarding.begin' : 'onboarding.next')}
        onPress={advance}
      />
    </View>
  );

  return (
    <Screen header={header} dock={dock}>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} contentContainerStyle={styles.page}>
        <WelcomeCard picture={pictures[page]} title={t(`onboarding.${page}.title`)} body={t(`onboarding.${page}.body`)}>
          {page === 'welcome' && <RestoreOffer />}
          {page === 'companion' && (
            <>
              <Text variant="label" tone="accent" centred>
                {t('onboarding.nameLabel')}
              </Text>
              <Field
                testID="companion-name"
                label={t('onboarding.nameLabel')}
                value={text}
                hint={hint}
                selectTextOnFocus
                onChangeText={(typed) => {
                  setText(typed);
                  setHint(null);
                }}
                onReturn={advance}
                style={styles.name}
              />
            </>
          )}
          {page === 'bloom' && (
            <>
              <TargetChoice target={target} onChange={setTarget} />
              <Text variant="detail" tone="muted" centred>
                {t('onboarding.changeLater')}
              </Text>
            </>
          )}
        </WelcomeCard>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { height: SIZE.target, marginTop: SPACE.xs, paddingHorizontal: SPACE.xs },
  page: { flexGrow: 1 },
  name: { textAlign: 'center' },
  dots: { position: 'absolute', inset: 0, justifyContent: 'center' },
  dock: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});
