# Spanish words and phrases (left), and their English (right). Model-written.
# The format is that of glossary.en.yaml, through which each translation is expanded as well.

# Places and agencies
casa, hogar, centro, asilo, residencia, establecimiento, instalación, facilidad, local: facility
vida asistida: alf
agencia: agency
el estado, estatal: the state, state
condado: county
ciudad, municipio, alcaldía: city
departamento: department
departamento de salud, salubridad, sanidad: health department
niños y familias: dcf
defensor, defensoría, procurador: ombudsman
bomberos, bombero: fire marshal
policía: police
corte, tribunal, juez: court
hospital, hospitalizado, ingresado en el hospital: hospital
hospicio, paliativos: hospice
farmacia, farmacéutico: pharmacy, pharmacist
banco: bank
barrio, vecindario, vecino: neighborhood
zonificación, zona: zoning
dirección, domicilio: address
distancia, cerca de: distance
pies: feet

# People
residente, paciente, cliente, anciano, viejito, viejo, abuelo, abuelito, señora, señor, adulto mayor, persona mayor: resident
persona, gente: person
empleado, empleada, trabajador, personal, muchacha: employee
cuidador, cuidadora, asistente, ayudante, auxiliar: caregiver
administrador, administradora, director: administrator
gerente: manager
encargado, a cargo, responsable: in charge
dueño, dueña, propietario: owner
socio: partner
enfermera, enfermero, enfermería: nurse
médico, doctor, doctora: doctor, medical
psiquiatra: psychiatrist
dietista, nutricionista: dietitian
cocinero, cocinera: cook
abogado: lawyer
inspector, inspectora: inspector
voluntario: volunteer
contratista: contractor
proveedor: provider
familia, familiar, pariente, hijo, hija, hermano, sobrino, nieto: family, relative
esposo, esposa, marido, cónyuge, matrimonio, pareja, casados: spouse
mamá, papá, madre, padre: resident
amigo: friend
tutor, guardián: guardian
apoderado, poder notarial, poder legal, carta poder: power of attorney
representante: representative
manejador de caso, trabajador social, trabajadora social: case manager
instructor, entrenador: trainer
menor, menor de edad: minor, underage
edad: age

# Licensing
licencia, licenciado: license
sin licencia: unlicensed, no license
permiso: permit, permission
solicitud, solicitar, aplicar, aplicación, trámite: application
pedir, pido, pide: request
renovar, renovación, renuevo, renueva: renewal
vencer, vence, vencido, vencimiento, expirar, caducar, caducado: expire
dura, duración, vigencia, válido: valid
abrir, abro, abre, apertura, montar: open
cerrar, cierro, cierre, cierra: close
vender, venta, vendo, comprar, compra, comprador, traspaso: sell
cambio de dueño, cambio de propietario: change of ownership
negocio, empresa, compañía: business, company
capacidad, cupo: capacity
cama, camas: bed
aumentar, aumento, subir, subo, incrementar: increase
camas más, más camas, otra cama: add beds
agregar, añadir, ampliar: add, increase
reducir, bajar: decrease, reduce
provisional: provisional
condicional: conditional
inactiva: inactive
estándar: standard
especial, especialidad: special, specialty
limitada, limitado: limited
extendido: extended
revocar, quitar la licencia, perder la licencia: revoke
quitar: remove
suspender, suspensión: suspend
negar, niega, denegar: deny, refuse
moratoria: moratorium
apelar, apelación, audiencia: appeal
aprobar, aprobación, aprueba, autorizar, autorización: approval, pass
exención, exento, perdón, dispensa, excepción: exemption, waiver
anunciar, anuncio, publicidad, propaganda: advertise
publicar, colgar, exhibir, a la vista, pared, cartel, letrero: post
página web, sitio web, en línea, internet: website
seguro, póliza, aseguranza: insurance, safe
responsabilidad: liability, responsibility
fianza: bond
bancarrota, quiebra: bankruptcy
financiero, solvencia: financial
comisión, soborno, bono: commission
referir, referido, recomendar, referencia: refer
donación, donativo: donation
regalo, regalar, propina: gift
nombre: name
número: number

# Surveys and penalties
inspección, inspeccionar, auditoría, encuesta: inspection, survey
sin avisar, sorpresa: surprise
deficiencia, infracción, violación, violar, citación: violation, deficiency
clase: class
multa, multar, sanción, penalidad, castigo: fine
corregir, corrección, corrijo, arreglar: correct, correction
queja, quejar, reclamo, reclamación: complaint
denuncia, denunciar: report, complaint
reportar, reporte, informe: report
investigar, investigación: investigation
demanda, demandar, juicio, pleito: lawsuit
daño, daños: damage, harm
delito, crimen, cárcel, felonía: crime
represalia, venganza: retaliation
anónimo, confidencial: anonymous, confidential
falso, falsificar, mentira, alterar: false, falsify
prórroga, extensión: extension
entrar, entrada, acceso: entry, access

# Screening, training and staffing
huellas, huella, huellas digitales: fingerprint
antecedentes, antecedentes penales, récord criminal, récord policial: background check, criminal record
verificación, chequeo, verificar, chequear: check, screening
arresto, arrestar, preso, detenido: arrest
condena, condenado: conviction
nivel: level
contratar, contratación, emplear, empleo: hire
despedir, despido: terminate
renunciar, renuncia: resign
trabajar, trabajo: work, employment
empezar, empieza, comenzar, comienza, inicio, inicial: begin, initial
entrenamiento, capacitación, adiestramiento, formación, entrenar, capacitar, curso, cursos, clases: training, course
educación continua, créditos: continuing education
educación, estudios: education
orientación: orientation
examen, prueba, análisis: examination, test
nota, puntuación, puntaje: score
reprobar: fail
certificado, certificación, tarjeta, constancia: certificate
título, diploma, bachillerato, secundaria: diploma
primeros auxilios: first aid
rcp, reanimación, resucitación, resucitar, reanimar: cpr, resuscitate
no resucitar, no reanimar, no resucitación, no reanimación: dnro
desfibrilador: defibrillator
vih, sida: hiv
turno: shift
horario: schedule, hours
noche, nocturno, madrugada: night, overnight
despierto, despierta: awake
dormir, duerme, dormido: sleep
solos, sola, solas: alone
ausencia, ausente, vacaciones: absence
supervisar, supervisión, vigilar: supervision
requisito, requisitos, calificar: requirement, qualification
tuberculosis, tuberculina: tuberculosis
enfermedad, enfermo: disease, illness
contagioso, transmisible, gripe, sarna: contagious
infección: infection
mascarilla, máscara, tapabocas, cubrebocas, nasobuco: mask
guantes: gloves
manos, mano: hand
vacuna, vacunar: vaccine

# Admission and care
admitir, admisión, aceptar, ingresar, ingreso: admit
recibir: receive, accept
quedarse, quedar, permanecer, seguir viviendo: stay
vivir, vive: live, reside
sacar, botar, echar, desalojar, desalojo, expulsar, dar de alta, dar de baja: evict, dispose
mudar, mudanza, trasladar, traslado, mover: move, move out
irse, se va, se fue, salir, sale, salida: leave
evaluación, evaluar, valoración: assessment
examen médico, examen físico, chequeo médico: medical examination
formulario, forma, planilla: form
salud: health
salud mental, psiquiátrico, esquizofrenia: mental health
demencia, alzheimer: dementia
memoria: memory
confundido, desorientado, olvida: confused
escara, úlcera, llaga, úlcera por presión: pressure sore
etapa, grado, estadio: stage
herida, curar, cura: wound
encamado, postrado, en cama, levanta de la cama, levantarse de la cama: bedridden
sonda, catéter: catheter, tube
tubo, gastrostomía: tube, feeding tube
suero, intravenoso: intravenous
diálisis: dialysis
oxígeno: oxygen
colostomía: colostomy
terminal, moribundo: terminal
terapia: therapy
cuidado, cuidar, atención, atender: care
servicio: service
ayuda, ayudar, asistir, asistencia: assistance, help
bañar, ducha, duchar, aseo: shower
vestir: dressing
pañal, pañales: diaper
caminar: ambulation, walk
silla de ruedas: wheelchair
andador, bastón, burrito: walker
baranda, barandilla, barandal: bed rail
amarrar, atar, sujetar, sujeción, restricción, contención, inmovilizar: restrain
sedar, sedante, calmante: sedative
agresivo, violento, golpea, amenaza, pelea: aggressive
peligro, peligroso, riesgo: danger, hazard, risk
conducta, comportamiento: behavior, conduct
peso, pesar: weight
condición, estado de salud: condition
significativo, importante: significant
coágulo, trombosis: blood clot
fuga, fugar, escapar, escapa, deambular, desaparecer, se perdió, perdido: elopement
caída, caer, cae, cayó, caiga: fall
fractura, fracturar: fracture
lesión, lastimar, golpe, moretón: injury
incidente, accidente: incident
adverso: adverse
ambulancia, sala de emergencias, urgencias: emergency room
morir, muere, murió, muerte, muerto, fallecer, fallece, falleció, fallecido, fallecimiento, difunto: death, died
abuso, abusar, maltrato, maltratar, pegar, gritar, empujar, insultar: abuse
negligencia, descuido, abandono: neglect, negligence
explotación, robo, robar, estafa: exploitation, theft
sospecha, sospechar: suspect
línea directa, línea de abuso: hotline
directiva anticipada, directivas anticipadas, testamento vital, testamento en vida: advance directive
derecho, derechos: rights
visita, visitar, visitante, venir a ver: visit
esencial: essential
prohibir, prohibirle, impedir: ban
prohibir la entrada, prohibirle la entrada, dejar entrar, pueden venir, puede venir: visit
privacidad, privado, cámara: privacy, private
teléfono, celular, llamada: telephone
correo, correspondencia: mail
carta: letter, notice
religión, iglesia, misa, rezar: religion
fumar, cigarro, tabaco: smoking
alcohol, cerveza, licor: alcohol
actividad, actividades, recreación: activities
transporte, transportar: transportation
cita: appointment
reglas de la casa, reglamento: house rules
obligar, forzar: force
escoger, elegir: choose
idioma, español, inglés, traducir: language

# Medication
medicamento, medicina, medicación, pastilla, píldora, tableta, fármaco, remedio: medication, pill
administrar, administración, suministrar: administer
autoadministración: self administration
receta, recetar, prescripción: prescription, recipe
sin receta, venta libre: otc
orden, indicación: order
dosis: dose
pastillero, organizador: pill organizer
frasco, pomo, envase: container
etiqueta, rotular: label
triturar, machacar, moler, aplastar: crush
partir: split
inyección, inyectar, jeringa, jeringuilla, aguja: injection, syringe
insulina: insulin
azúcar, glucosa, glucómetro: blood sugar
diabético, diabetes: diabetic
presión, signos vitales: vitals
gotas: eye drops
ojos: eye
crema, pomada, parche: cream
supositorio, enema: suppository
nebulizador, aerosol: nebulizer
inhalador: inhaler
medias: stockings
vitamina, suplemento: vitamin
narcótico, controlado: narcotic
muestra, muestras: sample
según sea necesario, cuando sea necesario: prn
rellenar, resurtir, reabastecer: refill
descontinuar, descontinuado: discontinued
desechar, tirar, destruir, eliminar: dispose
rechazar, rehusar, se niega, no quiere: refuse
tomar, toma: take
llave, bajo llave, candado, cerradura: lock
guardar, almacenar, conservar: store, keep, retain
gabinete, armario, carrito: cabinet, cart, closet
consentimiento: consent
error, equivocación, equivocar: error

# Food and building
comida, alimento, alimentación, comer: food
menú, menús: menu
dieta: diet
desayuno: breakfast
almuerzo: lunch
cena: dinner
merienda, refrigerio: snack
porción, ración: portion
sustituir, sustitución, reemplazar: substitute
cocina, cocinar: kitchen
refrigerador, nevera, congelador: fridge, freezer
enlatado, no perecedero, reserva, provisiones: nonperishable, supply
sobras: leftovers
platos, fregadero: dishes, sink
leche: milk
agua: water
potable: potable
pozo: well water
caliente, calor: hot
frío, fresco: cold
temperatura, grados: temperature
aire acondicionado, aire: air conditioning
calefacción: heating
baño, inodoro: bathroom
cuarto, habitación, dormitorio, recámara: bedroom
compartir: share
muebles, mobiliario: furniture
colchón: mattress
sábanas, toallas, ropa de cama: sheets, towel
ropa: clothing
lavar, lavandería: wash, laundry
limpiar, limpieza: clean
productos de limpieza, cloro, químicos, tóxico, veneno: bleach, chemical
basura: garbage
plaga, cucaracha, ratón, ratones, rata, chinche, insecto, fumigar: pest
mascota, perro, gato, animal, pájaro: pet
piscina, alberca: pool
lago, canal: lake
patio, jardín: yard
puerta: door
ventana: window
piso, planta, escalera: floor, stairs
edificio, propiedad: building, property
construir, construcción, obra: construction
remodelar, remodelación, reforma, garaje: remodel
reparar, mantenimiento: repair, maintenance
tamaño, espacio, pies cuadrados: square feet, space
iluminación: lighting
código: code

# Fire and emergencies
incendio, fuego: fire
simulacro, ejercicio: drill
simulacro de incendio, simulacro de fuego, simulacro de evacuación: fire drill
rociador, aspersor: sprinkler
alarma, detector: alarm
extintor, extinguidor, humo: extinguisher
monóxido: monoxide
seguridad: safety, security
emergencia: emergency
plan de emergencia: emergency plan
huracán, ciclón, tormenta, desastre, inundación: hurricane
evacuar, evacuación: evacuation
refugio, albergue: shelter
generador, planta eléctrica: generator
combustible, gasolina, propano: fuel
apagón, se va la luz, se fue la luz, sin luz, corte de luz, electricidad, corriente, energía: outage, power
luz: power, light

# Money, contracts and records
contrato, acuerdo: contract, agreement
renta, alquiler, mensualidad, tarifa, precio: rent
alquilar, alquilado, rentar, rentada: rented
cobrar, cobro, cargo, cuota: charge
costo, cuesta, costar: cost
pagar, pago, paga: pay
deuda, atrasado: unpaid
dinero, fondos, efectivo: money
cheque: check
cuenta: account
estado de cuenta: statement
depósito, adelanto, anticipo: deposit
reembolso, reembolsar, devolver, devolución, devuelvo, devuelve: refund, return
reservar: reserve, bed hold
pertenencias, cosas, bienes, objetos: belongings
seguro social: social security
adicional, extra: additional
expediente, archivo, récord, registro, historial, carpeta: record, file
documento, documentación, papeles, papeleo: documentation
anotar, apuntar, documentar, registrar: document
hoja: sheet, record
copia: copy
firmar, firma: sign
escrito, por escrito, escribir: written, writing
política, procedimiento, protocolo, proceso: policy, procedure
lista: list, roster
folleto: pamphlet
foto: photo
identificación: identification
información, datos: information
electrónico: electronic

# Everyday words
avisar, aviso, notificar, notificación, informar, comunicar, decir, preaviso: notify
llamar, llamo: call, contact, report
mandar, enviar, entregar, presentar, someter: submit, provide
cambiar, cambio, modificar: change
actualizar: update
revisar, revisión: review
repetir, repite: repeat
mantener, mantiene: maintain, keep
preparar: prepare
llenar, completar: complete, fill
incluir, incluye, contener, llevar: include
ofrecer, servir, sirve: offer, serve
cumplir: comply
dejar: leave, allow
llegar, llega, llegue: arrive, receive
traer, traiga: bring, refer
perder, pierde: lose
qué es un, qué es una, significa, definición: definition
diferencia: difference
tipo, tipos: type
plazo, fecha límite: deadline
fecha: date
hora, horas: hours
minuto: minute
día, días: days
diario, todos los días: daily
semana, semanal: week
fin de semana: weekend
mes, meses, mensual: month
año, años, anual: year, annual
vez, veces, frecuencia: times
antes, anticipación, antelación: before, advance
después, luego: after
durante, mientras: during
tarde: late
inmediato, enseguida: immediately
nuevo, nueva: new
mínimo, menos: minimum
máximo, límite: maximum
primero, primer, primera: first
pequeño, chico: small
afuera, fuera: outside, away
dentro, adentro: inside, within
sin: without
propio, propia: own
dos: '2'
tres: '3'
cuatro: '4'
cinco: '5'
seis: '6'
siete: '7'
ocho: '8'
diez: '10'
doce: '12'
quince: '15'
treinta: '30'
necesitar, necesito, necesita, necesario, obligatorio, exigir, piden: required
permitir, permitido: allowed
dar, darle, doy: give, provide
poner, ponerle, pongo: put, give
usar, uso, utilizar: use
ley, regla, norma: law, rule
tiempo: time
pasa, pasar, ocurre, sucede: happen
recoger, retirar: remove, claim
manejar: manage, handle
medir: measure
seguir, sigue: continue
terminar, acabar: end, terminate
faltar, falta: missing
contestar, responder: respond
hablar: speak
ver: see
enseñar, mostrar: show, teach
atrasar, retraso: late
aparte: additional
juntos, junto: together
gratis: free
hombre, mujer: person
mayor: older
cumplimiento: compliance
comprobante, comprobar, demostrar, evidencia: proof
