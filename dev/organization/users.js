export const DEMO_PASSWORD = 'redlane-demo';

export const ORGANIZATION = { name: 'Meridian Transport', mode: 'b2b', timeZone: 'America/Montevideo' };

export const CLIENTS = [
  { name: 'Austral Pharma', contactLabel: 'Inés Barreiro, office manager' },
  { name: 'Río Plata Energy', contactLabel: 'Gonzalo Methol, field operations' },
  { name: 'Ceibo Software', contactLabel: 'Florencia Rial, people team' },
];

/** `mailboxName` without a domain is an address at meridian.example. */
function defineUser(mailboxName, displayName, profileName, phoneDigits, clientName = null) {
  const email = mailboxName.includes('@') ? mailboxName : `${mailboxName}@meridian.example`;
  return { email, displayName, profileName, phone: `+598 99 555 ${phoneDigits}`, clientName };
}

export const DEMO_LOGINS = {
  administrator: defineUser('administrator', 'Valentina Ferreira', 'Administrator', '101'),
  dispatcher: defineUser('dispatcher', 'Camila Rodríguez', 'Dispatcher', '102'),
  requester: defineUser('requester', 'Sofía Méndez', 'Requester', '103'),
  driver: defineUser('driver', 'Mateo Silva', 'Driver', '104'),
  technician: defineUser('technician', 'Nicolás Acosta', 'Technician', '105'),
  supervisor: defineUser('supervisor', 'Elena Bentancur', 'Supervisor', '106'),
  client: defineUser('client', 'Inés Barreiro', 'Requester', '107', 'Austral Pharma'),
};

export const SIMULATED_DISPATCHER = defineUser('paula.gimenez', 'Paula Giménez', 'Dispatcher', '110');
export const SECOND_TECHNICIAN = defineUser('ramiro.sosa', 'Ramiro Sosa', 'Technician', '111');

export const CLIENT_USERS = [
  defineUser('tomas.viera@australpharma.example', 'Tomás Viera', 'Requester', '120', 'Austral Pharma'),
  defineUser('gonzalo.methol@rioplata.example', 'Gonzalo Methol', 'Requester', '121', 'Río Plata Energy'),
  defineUser('florencia.rial@ceibo.example', 'Florencia Rial', 'Requester', '122', 'Ceibo Software'),
];

export const SIMULATED_DRIVERS = [
  defineUser('diego.pereira', 'Diego Pereira', 'Driver', '130'),
  defineUser('lucia.cabrera', 'Lucía Cabrera', 'Driver', '131'),
  defineUser('martin.olivera', 'Martín Olivera', 'Driver', '132'),
  defineUser('carolina.nunez', 'Carolina Núñez', 'Driver', '133'),
  defineUser('federico.techera', 'Federico Techera', 'Driver', '134'),
  defineUser('julieta.morales', 'Julieta Morales', 'Driver', '135'),
  defineUser('santiago.duarte', 'Santiago Duarte', 'Driver', '136'),
  defineUser('bruno.cardozo', 'Bruno Cardozo', 'Driver', '137'),
];

/** The simulator never books them, so that a new reservation finds a driver. */
export const SPARE_DRIVERS = [
  defineUser('andres.lema', 'Andrés Lema', 'Driver', '140'),
  defineUser('natalia.pintos', 'Natalia Pintos', 'Driver', '141'),
];

export const DEACTIVATED_USER = defineUser('hector.viana', 'Héctor Viana', 'Driver', '150');
export const INVITED_USER = defineUser('agustina.ramos', 'Agustina Ramos', 'Technician', '151');
