id: resident-behavior-and-needs
position: 6
status: published
title:
  en: Resident behavior and needs
  es: Conducta y necesidades de los residentes
summary:
  en: What to notice each day, which changes to report, and the limits on restraints.
  es: Qué observar cada día, qué cambios informar y qué límites tienen las sujeciones.
citations:
  - '59A-36.011(3)(d)1.'
  - '59A-36.007(1)'
  - '59A-36.007(2)'
  - '59A-36.002(35)'
  - '59A-36.007(8)'
  - '429.02(7)'
  - '429.02(21)'
  - '429.41(1)(j)'
reviewedOn: 2027-01-10
lessons:
  - id: daily-observation
    title:
      en: Know each resident
      es: Conozca a cada residente
    body:
      en: |
        You can only notice a change if you know what is normal for that person.

        ## Every day, notice

        - How much they eat, and what
        - What they do during the day
        - Their health, safety and mood
        - Where they are, in general

        Supervision does not mean keeping people indoors. Residents may go out in the community on their own.

        ## People need things to do

        The facility must offer activities at least **6 days a week**, adding up to **12 hours** or more. Everyday television does not count.

        Ask residents what they enjoy, and invite them to join. If someone who loves dominoes suddenly stays in his room, ask how he feels and tell the person in charge.
      es: |
        Solo podrá notar un cambio si sabe qué es normal en esa persona.

        ## Observe cada día

        - Qué come y cuánto
        - Qué hace durante el día
        - Su salud, su seguridad y su ánimo
        - Dónde está, en general

        Supervisar no significa encerrar. Los residentes pueden salir a la comunidad por su cuenta.

        ## Todos necesitan algo que hacer

        El centro debe ofrecer actividades al menos **6 días a la semana**, con un total de **12 horas** o más. La televisión de todos los días no cuenta.

        Pregunte a los residentes qué les gusta e invítelos a participar. Si alguien a quien le encanta el dominó de pronto no sale de su cuarto, pregúntele cómo se siente y avise a la persona a cargo.
  - id: significant-change
    title:
      en: Changes you must report
      es: Cambios que debe informar
    body:
      en: |
        Some changes need more than watching. The rules call them **significant changes**.

        ## These count

        - A sudden or major shift in mood or behavior that does not fit the diagnosis
        - Weight gain or loss that was not planned
        - A stroke or heart condition
        - A stage 2, 3 or 4 pressure sore
        - Starting hospice care

        ## These do not

        - Ordinary good and bad days
        - A short illness, such as a cold
        - The slow decline that comes with age

        After a significant change, the facility must contact the health care provider and the family or another responsible person. It must also keep a written record.

        Not sure? Write down what you saw and tell the person in charge. You do not need to know the cause.
      es: |
        Ante algunos cambios no basta con observar. Las reglas los llaman **cambios significativos**.

        ## Sí cuentan

        - Un cambio repentino o fuerte de ánimo o conducta que no corresponde al diagnóstico
        - Subir o bajar de peso sin haberlo planeado
        - Un derrame cerebral o un problema del corazón
        - Una úlcera por presión (escara) en etapa 2, 3 o 4
        - Empezar a recibir cuidados de hospicio

        ## No cuentan

        - Los días buenos y malos de siempre
        - Una enfermedad breve, como un catarro
        - El deterioro lento propio de la edad

        Ante un cambio significativo, el centro debe llamar al proveedor de salud y a la familia u otra persona responsable. También debe dejarlo por escrito.

        ¿Tiene dudas? Anote lo que vio y avise a la persona a cargo. No necesita saber la causa.
  - id: restraints
    title:
      en: Limits on restraints
      es: Límites de las sujeciones
    body:
      en: |
        A physical restraint is a device that limits a resident's movement. Even a sheet or a chair is one if it is used that way. A device that the resident chooses and can always remove alone is not.

        **Never restrain someone on your own decision.** A restraint needs:

        - An order from the resident's physician
        - Consent from the resident or their representative
        - A written care plan, made within **14 days** of the order and before the first use

        The plan sets the longest time allowed each day and how you check the resident. Report injuries, more agitation, signs of depression or less ability to move.

        Posey restraints are **never allowed**. Never use medicine to keep someone still as a punishment or to make your shift easier.
      es: |
        Una sujeción física es un objeto que limita el movimiento del residente. Hasta una sábana o una silla lo es si se usa así. No lo es si el residente la elige y siempre puede quitársela solo.

        **Nunca sujete a nadie por decisión propia.** Una sujeción requiere:

        - Una orden del médico del residente
        - El consentimiento del residente o de su representante
        - Un plan de cuidado escrito, hecho dentro de los **14 días** siguientes a la orden y antes del primer uso

        El plan fija el tiempo máximo por día y cómo vigilar al residente. Informe si hay lesiones, más agitación, señales de depresión o menos movilidad.

        Las sujeciones Posey están **prohibidas**. Nunca use medicinas para mantener quieto a alguien como castigo o para facilitar su turno.
