import { showFailure } from '@/lib/toast';
import { hasFailureCode } from '@/services/failure';
import { locateDevice } from '@/store/use-position';
import { type Preferences, usePreferences } from '@/store/use-preferences';
import { ZOOM_LEVELS } from '@domain/geo/camera';
import { pickLatLng } from '@domain/geo/point';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { BottomBar } from '../ui/scroll-content';
import { CityPicker } from './city-picker';
import { IllustratedCard } from './illustrated-card';
import { LocationIllustration } from './illustrations';
import { IntroCards } from './intro-cards';

function finishOnboarding(start: Partial<Pick<Preferences, 'lastCamera' | 'chosenCity'>>): void {
  usePreferences.setState({ ...start, hasFinishedOnboarding: true });
  router.replace('/');
}

export function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState<'cards' | 'location' | 'city'>('cards');
  const location = useMutation({ mutationFn: locateDevice });

  function requestLocation(): void {
    location.mutate(undefined, {
      onSuccess: (position) => finishOnboarding({ lastCamera: { ...position, zoom: ZOOM_LEVELS.district } }),
      onError(error) {
        if (!hasFailureCode(error, 'location_denied')) showFailure(error);
        setStep('city');
      },
    });
  }

  if (step === 'cards') return <IntroCards onDone={() => setStep('location')} />;
  return (
    <Screen
      isTab
      title="Backlane"
      actions={<Button isCompact variant="plain" label="Not now" onPress={() => finishOnboarding({})} />}
    >
      {step === 'city' ? (
        <CityPicker onSelect={(camera) => finishOnboarding({ lastCamera: camera, chosenCity: pickLatLng(camera) })} />
      ) : (
        <>
          <IllustratedCard
            Illustration={LocationIllustration}
            title="See what is around the corner"
            message="Backlane uses your location to show places near you, and only while it is open."
          />
          <BottomBar>
            <Button label="Use my location" isBusy={location.isPending} onPress={requestLocation} />
            <Button variant="plain" label="Pick a city instead" onPress={() => setStep('city')} />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
