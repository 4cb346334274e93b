// Model-written.
export const es = {
  title: 'Renueva tu membresía',
  visits: { one: '1 visita', other: '%{count} visitas' },
  validity: { one: 'Válido por 1 día', other: 'Válido por %{count} días' },
  total: 'Total',
  desk: 'Paga en recepción, por favor',
  deskDetail: 'Muestra esta página al personal, que añadirá tus visitas.',
  howToPay: 'Cómo pagar',
  copy: 'Copiar',
  copied: 'Copiado',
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
  paid: {
    title: 'Pago recibido',
    detail:
      'Ya tienes tus visitas y tu entrada está registrada. Adelante: no hace falta nada más en el quiosco.',
  },
  paidLate: {
    title: 'Pago recibido',
    detail: 'Ya tienes tus visitas. Registra tu entrada en el quiosco al llegar.',
  },
  paidEarlier: {
    title: 'Pago recibido',
    detail: 'Pagado el %{when}. En tu próxima visita, registra tu entrada en el quiosco.',
  },
  credited: {
    title: 'Este enlace ha caducado',
    detail: 'Tus visitas se añadieron de otra forma, así que aquí no hay nada que pagar.',
  },
  paidNoMember: {
    title: 'Consulta al personal',
    detail: 'Tu pago llegó, pero esta membresía ya no está registrada.',
  },
  failed: {
    title: 'El pago falló',
    detail:
      'Vuelve a registrarte en el quiosco para obtener un código nuevo, o consulta al personal.',
  },
  expired: {
    title: 'Este enlace ha caducado',
    detail: 'Vuelve a registrarte en el quiosco para obtener un código nuevo.',
  },
  unknown: {
    title: 'Este enlace no es válido',
    detail: 'Escanea de nuevo el código del quiosco, o consulta al personal.',
  },
  trouble: {
    title: 'Algo salió mal',
    detail: 'Recarga esta página en un momento, o consulta al personal.',
  },
};
