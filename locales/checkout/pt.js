// Model-written, for Brazil.
export const pt = {
  title: 'Renove seu plano',
  visits: { one: '1 visita', other: '%{count} visitas' },
  validity: { one: 'Válido por 1 dia', other: 'Válido por %{count} dias' },
  total: 'Total',
  desk: 'Pague na recepção, por favor',
  deskDetail: 'Mostre esta página à equipe, que vai adicionar suas visitas.',
  howToPay: 'Como pagar',
  copy: 'Copiar',
  copied: 'Copiado',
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
  paid: {
    title: 'Pagamento recebido',
    detail:
      'Suas visitas foram adicionadas e sua entrada está registrada. Pode entrar: não é preciso fazer mais nada no quiosque.',
  },
  paidLate: {
    title: 'Pagamento recebido',
    detail: 'Suas visitas foram adicionadas. Registre sua entrada no quiosque ao chegar.',
  },
  paidEarlier: {
    title: 'Pagamento recebido',
    detail: 'Pago em %{when}. Na próxima visita, registre sua entrada no quiosque.',
  },
  credited: {
    title: 'Este link expirou',
    detail: 'Suas visitas foram adicionadas de outra forma, então não há nada a pagar aqui.',
  },
  paidNoMember: {
    title: 'Fale com a equipe',
    detail: 'Seu pagamento chegou, mas este cadastro não existe mais.',
  },
  failed: {
    title: 'O pagamento falhou',
    detail: 'Registre-se de novo no quiosque para obter um novo código, ou fale com a equipe.',
  },
  expired: {
    title: 'Este link expirou',
    detail: 'Registre-se de novo no quiosque para obter um novo código.',
  },
  unknown: {
    title: 'Este link não é válido',
    detail: 'Escaneie de novo o código do quiosque, ou fale com a equipe.',
  },
  trouble: {
    title: 'Algo deu errado',
    detail: 'Recarregue esta página em instantes, ou fale com a equipe.',
  },
};
