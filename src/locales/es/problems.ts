export const problems = {
  offline: 'No se puede conectar con Sabal. Revise su conexión e intente de nuevo.',
  timeout: 'No hubo respuesta en 15 segundos. Intente de nuevo.',
  unexpected: 'Algo salió mal. Intente de nuevo.',
  malformed_request: 'No se pudo enviar. Actualice la aplicación e intente de nuevo.',
  unauthenticated: 'Se cerró su sesión. Inicie sesión de nuevo.',
  forbidden: 'No tiene acceso a esto.',
  not_found: 'Esto ya no está disponible.',
  id_conflict: 'No se pudo guardar. Vuelva atrás e intente de nuevo.',
  payload_too_large: 'Es demasiado grande para enviarlo.',
  validation_failed: 'Revise lo que escribió e intente de nuevo.',
  rate_limited: 'Demasiados intentos. Espere un minuto e intente de nuevo.',
  internal_error: 'El problema es nuestro. Intente de nuevo en un momento.',
  service_unavailable: 'Sabal no está disponible ahora. Intente de nuevo en un momento.',
  required: 'Este dato es obligatorio.',
  invalid: 'Revise este dato.',
  too_small: 'Es demasiado corto o bajo.',
  too_large: 'Es demasiado largo o alto.',
  wrong_code: 'El código es incorrecto o venció. Revíselo o pida uno nuevo.',
  too_many_codes: 'Demasiados intentos con este correo. Intente más tarde.',
  registration_required: 'Díganos su nombre para terminar de crear su cuenta.',
  account_suspended: 'Esta cuenta está suspendida. Responda a nuestro correo si cree que es un error.',
  deletion_pending: 'Esta cuenta se está eliminando.',
  // Account
  // Directory and listings
  listing_access_exists: 'Ya solicitó acceso a esta ficha.',
  listing_access_required: 'Necesita un acceso aprobado para editar esta ficha.',
  too_many_listing_requests: 'Tiene demasiadas solicitudes en revisión. Espere una decisión.',
  too_many_contacts: 'Su lista de contactos está llena. Quite uno para guardar otro.',
  // Claims and moderation
  unreadable_photo: 'No se pudo leer esa foto. Tome o elija otra.',
  claim_exists: 'Ya tiene un reclamo de este centro.',
  too_many_claims: 'Tiene 20 reclamos en espera. Envíe más cuando se hayan revisado.',
  claim_not_confirmed: 'Primero necesita un reclamo confirmado de este centro.',
  license_check_pending: 'Ya hay una verificación de licencia en espera para este centro.',
  already_decided: 'Esto ya se decidió.',
  own_case: 'Este caso le involucra, así que debe decidirlo otro moderador.',
  facility_owned: 'Este centro tiene propietario. Revise quién es antes de reemplazarlo.',
  account_unavailable: 'Esa cuenta está suspendida o se está eliminando.',
  successor_not_active: 'Esa persona ya no es miembro. Elija a otra.',
  license_not_verifiable: 'Solo se puede verificar una fecha mientras el estado indique que la licencia está activa.',
  action_not_applicable: 'Esa acción no se aplica a este reporte.',
  // Members
  already_member: 'Esta persona ya es miembro de este centro.',
  already_invited: 'Esta dirección ya tiene una invitación. Puede reenviarla desde Miembros.',
  invite_not_pending: 'Esta invitación ya fue aceptada o cancelada.',
  invite_sent_recently: 'La invitación se acaba de enviar. Espere 10 minutos para reenviarla.',
  resend_limit_reached: 'Esta invitación ya se reenvió 5 veces. Revise que la dirección sea correcta.',
  too_many_invites: 'Un centro puede enviar 50 invitaciones al día. Inténtelo mañana.',
  member_limit_reached: 'Un centro puede tener 500 miembros e invitaciones. Quite algunos primero.',
  owner_cannot_leave: 'Transfiera la propiedad antes de salir de este centro.',
  // Rooms
  claim_required: 'Solo el dueño confirmado del centro puede anunciar sus cuartos.',
  license_expired:
    'La fecha de la licencia registrada ya pasó. Pida una verificación de licencia para anunciar cuartos.',
  license_inactive: 'La lista estatal no muestra esta licencia como activa, así que no se pueden anunciar cuartos.',
  room_post_closed: 'Este anuncio está cerrado. Vuelva a anunciar el cuarto.',
  too_many_room_posts: 'Un centro puede tener 20 anuncios abiertos. Cierre uno primero.',
  date_too_late: 'Elija una fecha dentro de los próximos 365 días.',
  // Network and messages
  recipient_unavailable: 'Aquí no se pueden enviar mensajes. Pruebe a llamar al centro.',
  recipient_is_self: 'Esto es suyo, así que no hay a quién escribirle.',
  // Blocks and reports
  own_account: 'No puede bloquear ni reportar su propia cuenta.',
  // Library and sources
  // Training
  module_not_published: 'Este módulo ya no se puede asignar. Elija otro.',
  assignee_not_member: 'Una de las personas elegidas ya no es miembro. Elija de nuevo.',
  already_assigned: 'Todas las personas elegidas ya tienen este módulo pendiente.',
  assignment_complete: 'Esta capacitación ya se completó y queda así en el registro.',
  due_date_out_of_range: 'Elija una fecha entre hoy y dentro de dos años.',
  // Study
  // Assistant
};
