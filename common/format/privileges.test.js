import { PRIVILEGE_VALUES } from '../api/generated/constants';
import { createTranslator } from '../locales/translator';
import { PRIVILEGE_GROUPS, setPrivilege } from './privileges';

describe('the privileges', () => {
  it('each belong to one group', () => {
    expect(PRIVILEGE_GROUPS.flatMap((group) => group.privileges).sort()).toEqual(
      [...PRIVILEGE_VALUES].sort(),
    );
  });

  it('each have a label and a description', () => {
    const t = createTranslator('en');
    const texts = PRIVILEGE_VALUES.flatMap((privilege) => [
      t(`privileges.${privilege}.label`),
      t(`privileges.${privilege}.description`),
    ]);

    expect(texts.filter((text) => text.startsWith('[missing'))).toEqual([]);
  });

  it('keep their order when one is switched off and on again', () => {
    const privileges = ['reservations.create', 'reports.write'];

    const reducedPrivileges = setPrivilege(privileges, 'reservations.create', false);

    expect(setPrivilege(reducedPrivileges, 'reservations.create', true)).toEqual(privileges);
  });
});
