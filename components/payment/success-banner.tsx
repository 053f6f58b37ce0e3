import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { playHaptic } from '@/components/ui/haptics';
import { IconBadge } from '@/components/ui/icon-badge';
import { type Accent, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const DURATION_MS = 900;
/** Keeps the particles inside the banner and clear of its text. */
const PARTICLE_DISTANCE = 36;
const PARTICLE_ACCENTS: Accent[] = ['blue', 'orange', 'violet', 'teal', 'pink'];
const PARTICLES = [...PARTICLE_ACCENTS, ...PARTICLE_ACCENTS].map((accent, index, accents) => ({
  accent,
  angle: (2 * Math.PI * index) / accents.length,
}));

interface ParticleProps {
  accent: Accent;
  angle: number;
  progress: SharedValue<number>;
}

function Particle({ accent, angle, progress }: ParticleProps): ReactElement {
  const { accents } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.3, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * PARTICLE_DISTANCE * progress.value },
      { translateY: Math.sin(angle) * PARTICLE_DISTANCE * progress.value },
    ],
  }));

  return (
    <Animated.View style={[styles.particle, { backgroundColor: accents[accent] }, animatedStyle]} />
  );
}

/** Announces a new confirmation with one short animation, which reduced motion skips. */
export function SuccessBanner({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const { text: color, background } = useTheme().tones.success;
  const progress = useSharedValue(0);
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.value, [0, 0.7, 1], [0, 1.15, 1]) }],
  }));

  useEffect(() => {
    playHaptic('success');
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <View style={styles.badge}>
        {PARTICLES.map((particle) => (
          <Particle key={particle.angle} {...particle} progress={progress} />
        ))}
        <Animated.View style={badgeStyle}>
          <IconBadge icon="check" accent="green" size={48} />
        </Animated.View>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" style={{ color }}>
          {title}
        </AppText>
        <AppText variant="caption" style={{ color }}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  badge: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 7, height: 7, borderRadius: radius.full },
  texts: { flex: 1 },
});
