id: emergency-procedures
position: 3
status: published
title:
  en: Emergencies and evacuation
  es: Emergencias y evacuación
summary:
  en: Your role in the emergency plan, in fire drills, in an evacuation and when the power fails.
  es: Su función en el plan de emergencia, los simulacros de incendio, una evacuación y un apagón.
citations:
  - '59A-36.011(3)(b)2.'
  - '59A-36.019(1)'
  - '59A-36.019(3)'
  - '59A-36.019(4)'
  - '59A-36.010(3)(a)'
  - '59A-36.014(3)(c)'
  - '59A-36.025(1)'
  - '69A-40.036'
  - '69A-40.038'
  - '429.435(2)'
reviewedOn: 2027-01-10
lessons:
  - id: know-your-role
    title:
      en: Know your role
      es: Conozca su función
    body:
      en: |
        Your facility has a written plan for all kinds of emergencies. It names who does each job. **Every staff member** is responsible for carrying it out.

        If you are new, the facility has **30 days** from your start date to train you on it.

        ## Find out today

        - Where is the plan kept?
        - Who is in charge on your shift, and who is next in line?
        - What is your job if residents stay? What if they leave?
        - Which residents need extra help because of dementia or trouble moving?
        - Where are the spare bedroom keys?

        Whenever residents are in the building, someone on duty must be able to get to the records.

        If the phones stop working, the facility must ask local police or emergency management for help communicating.
      es: |
        Su centro tiene un plan escrito para todo tipo de emergencias. El plan dice quién hace cada tarea. **Todo el personal** es responsable de cumplirlo.

        Si acaba de empezar, el centro tiene **30 días** desde su primer día para enseñarle el plan.

        ## Averigüe hoy

        - ¿Dónde se guarda el plan?
        - ¿Quién está a cargo en su turno y quién le sigue?
        - ¿Qué le toca hacer si los residentes se quedan? ¿Y si salen?
        - ¿Quiénes necesitan más ayuda por demencia o dificultad para moverse?
        - ¿Dónde están las copias de las llaves de los cuartos?

        Siempre que haya residentes en el centro, alguien de turno debe tener acceso a los expedientes.

        Si fallan los teléfonos, el centro debe pedir ayuda para comunicarse a la policía local o al personal de manejo de emergencias.
  - id: fire-drills
    title:
      en: Fire drills
      es: Simulacros de incendio
    body:
      en: |
        A drill lets you practice getting residents to safety before there is a real fire.

        Some older facilities have chosen to stay under an earlier fire code. They are called **legacy facilities**, and they drill this often:

        - **Without sprinklers:** every month, with 4 drills a year on each shift.
        - **With sprinklers:** every 2 months. At least 2 drills a year are at night, while residents sleep.

        Other facilities follow the national Life Safety Code for their type of building. Ask your administrator which schedule is yours.

        ## Use each drill

        Learn the ways out and the meeting place. Notice who needs help to wake up or walk. Afterward, report anything that slowed you down, such as a blocked door.
      es: |
        Un simulacro le permite practicar cómo poner a salvo a los residentes antes de un incendio real.

        Algunos centros antiguos eligieron seguir un código de incendios anterior. Se llaman **legacy facilities** y hacen simulacros así:

        - **Sin rociadores:** cada mes, con 4 simulacros al año en cada turno.
        - **Con rociadores:** cada 2 meses. Al menos 2 al año son de noche, mientras los residentes duermen.

        Los demás centros siguen el código nacional de seguridad (Life Safety Code) según su tipo de edificio. Pregunte a su administrador qué calendario les corresponde.

        ## Aproveche cada simulacro

        Apréndase las salidas y el punto de reunión. Fíjese en quién necesita ayuda para despertarse o caminar. Después, informe de cualquier demora, como una puerta bloqueada.
  - id: evacuation
    title:
      en: When you must leave
      es: Cuando hay que evacuar
    body:
      en: |
        If the county emergency management agency orders an evacuation, the facility **must leave**.

        The plan covers transportation and shelter. It also says how residents' medications, records, supplies and equipment go with them. Know which of these is your job.

        ## Keep track of everyone

        The facility must know where each resident is until they are settled in another facility. If a relative picks someone up, tell the person in charge right away.

        The facility reports the evacuation to the county and to AHCA, the state licensing agency, within **6 hours** of the order.

        ## Coming back

        Residents return only when the county has cleared the area **and** the facility can meet their immediate needs. Good weather alone is not enough.
      es: |
        Si la agencia de manejo de emergencias del condado ordena evacuar, **hay que salir** del centro.

        El plan cubre el transporte y el refugio. También dice cómo llevar los medicamentos, expedientes, suministros y equipos de los residentes. Sepa cuál de estas tareas le toca.

        ## Sepa dónde están todos

        El centro debe saber dónde está cada residente hasta que quede ubicado en otro centro. Si un familiar recoge a alguien, avise enseguida a la persona a cargo.

        El centro reporta la evacuación al condado y a AHCA, la agencia estatal de licencias, dentro de las **6 horas** siguientes a la orden.

        ## El regreso

        Los residentes vuelven solo cuando el condado lo autoriza **y** el centro puede cubrir sus necesidades inmediatas. No basta con que mejore el tiempo.
  - id: power-failure
    title:
      en: When the power fails
      es: Cuando se va la luz
    body:
      en: |
        Heat is a danger to residents when the air conditioning stops.

        Your facility must have backup power, such as a generator. It must be able to keep an area for residents at **81°F or cooler** for at least **96 hours**. That area may be only part of the building.

        ## Know before the storm

        - Which rooms stay cool?
        - Who starts the generator and adds fuel?
        - Where is the carbon monoxide alarm?
        - How does your plan tell you to check residents for heat illness?

        ## During an outage

        Help residents get to the cool area, and watch the thermometer. Tell the person in charge at once if the room is getting too warm, an alarm sounds or a resident seems unwell.
      es: |
        El calor es un peligro para los residentes cuando se apaga el aire acondicionado.

        Su centro debe tener energía de respaldo, como un generador. Debe poder mantener un área para los residentes a **81 °F o menos** durante al menos **96 horas**. Esa área puede ser solo una parte del edificio.

        ## Antes de la tormenta

        - ¿Qué cuartos se mantienen frescos?
        - ¿Quién enciende el generador y le echa combustible?
        - ¿Dónde está la alarma de monóxido de carbono?
        - Según el plan, ¿cómo se vigila si el calor afecta a un residente?

        ## Durante el apagón

        Ayude a los residentes a llegar al área fresca y vigile el termómetro. Avise enseguida a la persona a cargo si sube demasiado la temperatura, suena una alarma o un residente se ve mal.
