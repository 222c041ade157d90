id: resident-rights
position: 4
status: published
title:
  en: Resident rights
  es: Derechos de los residentes
summary:
  en: How to respect each resident's dignity, privacy, choices and right to complain.
  es: Cómo respetar la dignidad, la privacidad, las decisiones y las quejas de cada residente.
citations:
  - '59A-36.011(3)(c)1.'
  - '429.28(1)'
  - '429.28(2)'
  - '429.28(5)'
  - '59A-36.007(3)(c)'
  - '59A-36.007(5)'
  - '59A-36.014(3)(d)'
  - '429.27(1)'
reviewedOn: 2027-01-10
lessons:
  - id: dignity-and-choice
    title:
      en: Dignity and choice
      es: Dignidad y libertad de elegir
    body:
      en: |
        Your workplace is the resident's home. People keep all their legal rights when they move in.

        Each resident has the right to:

        - Live safely, without abuse or neglect
        - Be treated with respect and have privacy
        - Use their own clothes and belongings
        - Manage their own money
        - Follow their own religion, or none
        - Exercise and go outdoors regularly
        - Share a room with a spouse who also lives there

        Residents cannot be made to use a certain doctor or to work without pay. The house rules or contract may require them to clean their own room.

        ## On your shift

        Knock before you enter. Ask before you move someone's things. Give privacy to anyone using a bedside commode.
      es: |
        Su lugar de trabajo es el hogar del residente. Nadie pierde sus derechos al mudarse al centro.

        Cada residente tiene derecho a:

        - Vivir seguro, sin abuso ni negligencia
        - Recibir un trato respetuoso y tener privacidad
        - Usar su propia ropa y sus pertenencias
        - Manejar su dinero
        - Practicar su religión, o ninguna
        - Hacer ejercicio y salir al aire libre con frecuencia
        - Compartir cuarto con su cónyuge, si también vive allí

        No se le puede imponer un médico ni obligarlo a trabajar sin pago. Las reglas del centro o el contrato sí pueden exigirle que limpie su cuarto.

        ## En su turno

        Toque antes de entrar. Pregunte antes de mover sus cosas. Dé privacidad a quien use un inodoro portátil.
  - id: visits-and-mail
    title:
      en: Visits, calls and mail
      es: Visitas, llamadas y correo
    body:
      en: |
        Residents decide whom they talk to, and those conversations are private.

        ## Visits

        A resident may see anyone they choose. Visiting hours must cover at least **9 a.m. to 9 p.m.** When asked, the facility must arrange longer hours for caregivers, guests from out of town and similar cases.

        ## Calls

        Residents must be able to get to a phone easily and speak in private. A caller does not have to say who they are to reach a resident.

        ## Mail

        Hand over mail **unopened**. Do not open the letters that residents send, either.

        ## On your shift

        A friend arrives during the evening, within visiting hours. The resident wants to see him, but her son dislikes him. The choice is hers.
      es: |
        Los residentes deciden con quién hablan, y esas conversaciones son privadas.

        ## Visitas

        El residente puede recibir a quien quiera. El horario debe cubrir, como mínimo, de **9 a. m. a 9 p. m.** Si se lo piden, el centro debe ampliarlo para cuidadores, visitantes de otra ciudad y casos parecidos.

        ## Llamadas

        Los residentes deben tener fácil acceso a un teléfono y poder hablar en privado. Quien llama no tiene que identificarse para hablar con un residente.

        ## Correo

        Entregue el correo **sin abrir**. Tampoco abra las cartas que envían los residentes.

        ## En su turno

        Llega un amigo por la tarde, dentro del horario de visitas. La residente quiere verlo, pero a su hijo no le cae bien. Quien decide es ella.
  - id: complaints
    title:
      en: The right to complain
      es: El derecho a quejarse
    body:
      en: |
        Residents may complain, or suggest changes, to anyone. **Nobody may punish them for it**, pressure them or tell them to move out because they spoke up.

        Your facility has a written grievance procedure. When you hear a complaint, listen, write it down and pass it on as that procedure says.

        ## Outside help

        Residents may call these numbers, which must be posted near a phone they can use:

        - Long-Term Care Ombudsman: [1-888-831-0404](tel:18888310404)
        - Disability Rights Florida: [1-800-342-0823](tel:18003420823)
        - AHCA complaints: [1-888-419-3456](tel:18884193456)
        - Florida Abuse Hotline: [1-800-962-2873](tel:18009622873)

        If a resident wants to call, help them reach the phone and give them privacy. If a resident cannot read the posted rights, someone must read or explain them.
      es: |
        Los residentes pueden quejarse o proponer cambios ante cualquier persona. **Nadie puede castigarlos**, presionarlos ni pedirles que se muden por haber hablado.

        Su centro tiene un procedimiento escrito de quejas. Cuando reciba una, escuche, anótela y comuníquela según ese procedimiento.

        ## Ayuda fuera del centro

        Estos números deben estar a la vista, cerca de un teléfono para los residentes:

        - Defensor del residente (Ombudsman): [1-888-831-0404](tel:18888310404)
        - Disability Rights Florida: [1-800-342-0823](tel:18003420823)
        - Quejas ante AHCA: [1-888-419-3456](tel:18884193456)
        - Línea de Abuso de Florida: [1-800-962-2873](tel:18009622873)

        Si un residente quiere llamar, ayúdelo a llegar al teléfono y dele privacidad. Si no puede leer el aviso de sus derechos, alguien debe leérselo o explicárselo.
