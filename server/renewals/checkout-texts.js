const en = {
  title: 'Renew your membership',
  visits: (count) => (count === 1 ? '1 visit' : `${count} visits`),
  validity: (days) => (days === 1 ? 'Valid for 1 day' : `Valid for ${days} days`),
  total: 'Total',
  desk: 'Please pay at the desk',
  deskDetail: 'Show this page to staff, who will add your visits.',
  continue: 'Continue to payment',
  signsYouIn: 'Paying also signs you in for today, which uses one visit.',
  alreadyPaid: 'Already paid? It can take a moment to arrive.',
  checkAgain: 'Check again',
  test: 'Test checkout',
  testDetail: 'No money moves. Do not enter a real card: use 4242 4242 4242 4242.',
  cardNumber: 'Card number',
  pay: 'Pay',
  declined: 'Card declined',
  declinedDetail: 'Check the number, or try another card.',
  paid: [
    'Payment received',
    'Your visits are added and you are signed in. Go right in – there is nothing more to do at the kiosk.',
  ],
  paidLate: ['Payment received', 'Your visits are added. Sign in at the kiosk when you arrive.'],
  paidNoMember: [
    'Please ask staff',
    'Your payment arrived, but this membership is no longer on file.',
  ],
  failed: ['Payment failed', 'Sign in at the kiosk again to get a new code, or ask staff.'],
  expired: ['This link has expired', 'Sign in at the kiosk again to get a new code.'],
  unknown: ['This link is not valid', 'Scan the code on the kiosk again, or ask staff.'],
  trouble: ['Something went wrong', 'Reload this page in a moment, or ask staff.'],
};

const es = {
  title: 'Renueva tu membresía',
  visits: (count) => (count === 1 ? '1 visita' : `${count} visitas`),
  validity: (days) => (days === 1 ? 'Válido por 1 día' : `Válido por ${days} días`),
  total: 'Total',
  desk: 'Paga en recepción, por favor',
  deskDetail: 'Muestra esta página al personal, que añadirá tus visitas.',
  continue: 'Continuar al pago',
  signsYouIn: 'Al pagar también se registra tu entrada de hoy, que usa una visita.',
  alreadyPaid: '¿Ya pagaste? Puede tardar un momento en llegar.',
  checkAgain: 'Comprobar de nuevo',
  test: 'Pago de prueba',
  testDetail: 'No se cobra nada. No escribas una tarjeta real: usa 4242 4242 4242 4242.',
  cardNumber: 'Número de tarjeta',
  pay: 'Pagar',
  declined: 'Tarjeta rechazada',
  declinedDetail: 'Revisa el número o prueba con otra tarjeta.',
  paid: [
    'Pago recibido',
    'Ya tienes tus visitas y tu entrada está registrada. Adelante: no hace falta nada más en el quiosco.',
  ],
  paidLate: [
    'Pago recibido',
    'Ya tienes tus visitas. Registra tu entrada en el quiosco al llegar.',
  ],
  paidNoMember: [
    'Consulta al personal',
    'Tu pago llegó, pero esta membresía ya no está registrada.',
  ],
  failed: [
    'El pago falló',
    'Vuelve a registrarte en el quiosco para obtener un código nuevo, o consulta al personal.',
  ],
  expired: [
    'Este enlace ha caducado',
    'Vuelve a registrarte en el quiosco para obtener un código nuevo.',
  ],
  unknown: [
    'Este enlace no es válido',
    'Escanea de nuevo el código del quiosco, o consulta al personal.',
  ],
  trouble: ['Algo salió mal', 'Recarga esta página en un momento, o consulta al personal.'],
};

const pt = {
  title: 'Renove seu plano',
  visits: (count) => (count === 1 ? '1 visita' : `${count} visitas`),
  validity: (days) => (days === 1 ? 'Válido por 1 dia' : `Válido por ${days} dias`),
  total: 'Total',
  desk: 'Pague na recepção, por favor',
  deskDetail: 'Mostre esta página à equipe, que vai adicionar suas visitas.',
  continue: 'Continuar para o pagamento',
  signsYouIn: 'O pagamento também registra sua entrada de hoje, que usa uma visita.',
  alreadyPaid: 'Já pagou? Pode levar um instante para chegar.',
  checkAgain: 'Verificar de novo',
  test: 'Pagamento de teste',
  testDetail: 'Nada é cobrado. Não digite um cartão real: use 4242 4242 4242 4242.',
  cardNumber: 'Número do cartão',
  pay: 'Pagar',
  declined: 'Cartão recusado',
  declinedDetail: 'Confira o número ou tente outro cartão.',
  paid: [
    'Pagamento recebido',
    'Suas visitas foram adicionadas e sua entrada está registrada. Pode entrar: não é preciso fazer mais nada no quiosque.',
  ],
  paidLate: [
    'Pagamento recebido',
    'Suas visitas foram adicionadas. Registre sua entrada no quiosque ao chegar.',
  ],
  paidNoMember: ['Fale com a equipe', 'Seu pagamento chegou, mas este cadastro não existe mais.'],
  failed: [
    'O pagamento falhou',
    'Registre-se de novo no quiosque para obter um novo código, ou fale com a equipe.',
  ],
  expired: ['Este link expirou', 'Registre-se de novo no quiosque para obter um novo código.'],
  unknown: [
    'Este link não é válido',
    'Escaneie de novo o código do quiosque, ou fale com a equipe.',
  ],
  trouble: ['Algo deu errado', 'Recarregue esta página em instantes, ou fale com a equipe.'],
};

export const CHECKOUT_TEXTS = { en, es, pt };

/** The first language of an Accept-Language header that the page speaks. Browsers list by preference. */
export const languageFor = (header = '') =>
  header
    .split(',')
    .map((range) => range.trim().toLowerCase().split(/[-;]/)[0])
    .find((language) => Object.hasOwn(CHECKOUT_TEXTS, language)) ?? 'en';
