import { createTranslator } from '../locales/translator';
import { createSetPasswordFormSchema, createSignInFormSchema, createSignUpFormSchema } from './auth';
import { createOrganizationSettingsFormSchema, getOrganizationSettingsFormValues } from './organizations';
import { createUserFormSchema, getUserFormValues } from './users';

const t = createTranslator('en');
const PASSWORD = 'long enough';
const USER = { displayName: 'Ana', email: 'ana@example.com', profileId: 'profile-1' };

function getFirstMessage(schema, values) {
  return schema.safeParse(values).error.issues[0].message;
}

describe('the sign-in and sign-up forms', () => {
  it('normalize the address and leave the password as typed', () => {
    const values = createSignInFormSchema(t).parse({ email: ' Ana@Example.com ', password: ' secret ' });

    expect(values).toEqual({ email: 'ana@example.com', password: ' secret ' });
  });

  it.each([
    [{ email: '' }, 'Required'],
    [{ email: 'ana@' }, 'Enter an e-mail address, like name@example.com'],
    [{ password: 'short' }, 'At least 8 characters'],
  ])('explain the invalid value %j', (overrides, expectedMessage) => {
    const values = { ...USER, password: PASSWORD, ...overrides };

    expect(getFirstMessage(createSignUpFormSchema(t), values)).toBe(expectedMessage);
  });
});

describe('the set-password form', () => {
  it.each(['7K2M QX9D-04TB HW5R ', 'https://redlane.example/set-password#code=7K2M-QX9D-04TB-HW5R'])(
    'reads the code from "%s"',
    (code) => {
      expect(createSetPasswordFormSchema(t).parse({ code, password: PASSWORD }).code).toBe(
        '7K2MQX9D04TBHW5R',
      );
    },
  );

  it('refuses an incomplete code', () => {
    const message = getFirstMessage(createSetPasswordFormSchema(t), { code: '7K2M', password: PASSWORD });

    expect(message).toBe('The code has 16 letters and digits');
  });
});

describe('the user form', () => {
  it('sends an empty phone as null', () => {
    expect(createUserFormSchema(t).parse(getUserFormValues(USER)).phone).toBeNull();
  });

  it("never makes a client's user a driver", () => {
    const values = getUserFormValues({ ...USER, clientId: 'client-1', isDriver: true });

    expect(createUserFormSchema(t).parse(values).isDriver).toBe(false);
  });
});

describe('the organization settings form', () => {
  it('returns unchanged settings as they were', () => {
    const settings = {
      name: 'Acme',
      mode: 'b2b',
      timeZone: 'UTC',
      averageSpeedKmh: 30,
      positionRetentionDays: 90,
    };

    const values = createOrganizationSettingsFormSchema(t).parse(getOrganizationSettingsFormValues(settings));

    expect(values).toEqual(settings);
  });
});
