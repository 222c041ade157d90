import type { network as english } from '../en/network';

export const network: typeof english = {
  subtitle: 'Propietarios de Florida',
  newPost: 'Publicar',
  offline: 'Para publicar necesita conexión. Lo que escriba se guarda.',
  emptyTitle: 'Aún no hay publicaciones',
  emptyMessage: 'Aquí los propietarios describen sus servicios y se conocen.',
  emptyCountyTitle: 'Aún no hay publicaciones de {{county}}',
  emptyCountyMessage: 'Pruebe con un condado vecino o vea todo el estado.',
  showAllCounties: 'Ver todos los condados',
  readMore: 'Leer más',
  showLess: 'Ver menos',
  viewFacility: 'Ver centro',
  postOptions: 'Opciones de la publicación de {{name}}',
  delete: 'Eliminar la publicación',
  deleteTitle: '¿Eliminar esta publicación?',
  deleteMessage: 'Nadie la verá más en la red. Esto no se puede deshacer.',
  deleted: 'Publicación eliminada',
  privacyNotice: 'Todos en Sabal pueden leer esto. No incluya nombres ni datos médicos de residentes.',
  postAs: 'Publicar como',
  text: 'Su publicación',
  textPlaceholder: 'Describa sus servicios o haga una pregunta a otros propietarios.',
  textRequired: 'Escriba algo para publicar.',
  publish: 'Publicar',
  published: 'Su publicación ya está en la red',
  ownersOnlyTitle: 'Solo los propietarios pueden publicar',
  ownersOnlyMessage:
    'Busque su centro en el directorio y reclámelo. Podrá publicar en cuanto lo confirmemos. Cualquiera puede leer las publicaciones y escribir a sus autores.',
  memberMessage:
    'Pida al propietario de su centro que publique. Si usted es propietario de otro centro, búsquelo en el directorio y reclámelo.',
  viewClaims: 'Ver mis reclamos',
};
