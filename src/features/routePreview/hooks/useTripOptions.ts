import { useState } from 'react';
import { useProfile } from '../../../shared/account/useProfile';
import type { TripOptions } from '../types';

/** The avoid options of one trip, which start from the profile and never change it. */
export function useTripOptions() {
  const profile = useProfile();
  // Fixed, so that a licence change from another device cannot count as a confirmation.
  const [isLearner] = useState(profile.licence_type === 'provisional');
  const [avoidMotorways, setAvoidMotorways] = useState(
    profile.avoid_motorways || isLearner,
  );
  const [avoidTraffic, setAvoidTraffic] = useState(profile.avoid_traffic);

  const options: TripOptions = {
    avoidMotorways,
    avoidTraffic,
    // A learner can only allow motorways by confirming an instructor.
    hasApprovedInstructor: isLearner && !avoidMotorways,
  };
  return { options, isLearner, setAvoidMotorways, setAvoidTraffic };
}
