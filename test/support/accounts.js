import { fireEvent, screen } from '@testing-library/react-native';

/** By label, because Testing Library does not know the role of Android's switch. */
export async function setSwitch(label, value) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** A user whose profile, named `profileName`, holds exactly `privileges`. */
export async function createUserWithPrivileges({ administrator, createUser }, profileName, privileges) {
  await administrator.api.post('/profiles', { name: profileName, privileges });
  return createUser(profileName);
}
