id: infection-control
position: 1
status: published
title:
  en: Infection control
  es: Control de infecciones
summary:
  en: Clean hands, protective equipment and daily habits that keep germs from spreading.
  es: Manos limpias, equipo de protección y hábitos diarios para evitar contagios.
citations:
  - '59A-36.011(3)(a)'
  - '59A-36.007(10)'
  - '59A-36.002(39)'
  - '59A-36.008(3)(h)'
  - '59A-36.010(2)(a)'
  - '59A-36.011(4)'
  - '59A-36.006(1)(a)2.'
  - '64E-12.008'
  - '64E-12.009'
reviewedOn: 2027-01-10
lessons:
  - id: hand-hygiene
    title:
      en: Clean hands
      es: Manos limpias
    body:
      en: |
        Your hands go from one resident to the next all day. Cleaning them keeps germs from making the same trip.

        Clean your hands **before and after** personal care whenever you might touch body fluids or anything that could carry infection.

        ## Ways to clean them

        - Wash with soap and water.
        - Use an alcohol-based hand rub.
        - Use an antiseptic hand wash.

        Your facility's infection control policy tells you which one to use and when. Follow that policy when you help with medication, too.

        ## On your shift

        You help one resident change a brief. Then another asks for help brushing her teeth. Clean your hands when you finish with the first, and before you start with the second.
      es: |
        Sus manos pasan de un residente a otro todo el día. Al limpiarlas, evita que los gérmenes hagan el mismo recorrido.

        Límpiese las manos **antes y después** de dar cuidado personal siempre que pueda tocar líquidos del cuerpo o algo que transmita una infección.

        ## Cómo limpiarlas

        - Con agua y jabón.
        - Con un desinfectante a base de alcohol.
        - Con un jabón antiséptico.

        Las normas de control de infecciones de su centro indican cuál usar y cuándo. Sígalas también al ayudar con los medicamentos.

        ## En su turno

        Usted ayuda a un residente a cambiarse el pañal. Luego otra le pide ayuda para cepillarse los dientes. Límpiese las manos al terminar con el primero y antes de empezar con la segunda.
  - id: standard-precautions
    title:
      en: Protect yourself every time
      es: Protéjase siempre
    body:
      en: |
        You cannot tell by looking who has an infection. Treat **every resident's** blood, and certain body fluids, as if they could carry HIV or hepatitis B. This is called universal precautions.

        ## When to protect yourself

        Use standard precautions when you expect contact with:

        - Blood or other body fluids
        - Urine, stool or mucus
        - Broken skin
        - Moist areas, such as the inside of the mouth or nose

        ## What to use

        Always clean your hands. Then match the equipment to the task: gloves, a gown, a mask, eye protection or a face shield.

        A person with HIV can be admitted to assisted living like anyone else who qualifies. Give the same care, with the same precautions.
      es: |
        A simple vista no se sabe quién tiene una infección. Trate la sangre y ciertos líquidos del cuerpo de **todos los residentes** como si pudieran transmitir el VIH o la hepatitis B. Esto se llama precauciones universales.

        ## Cuándo protegerse

        Use las precauciones estándar si espera tener contacto con:

        - Sangre u otros líquidos del cuerpo
        - Orina, heces o mucosidad
        - Piel con heridas
        - Zonas húmedas, como el interior de la boca o la nariz

        ## Qué usar

        Límpiese siempre las manos. Luego elija el equipo según la tarea: guantes, bata, mascarilla, protección para los ojos o careta.

        Una persona con VIH puede ingresar al centro igual que cualquier otra que cumpla los requisitos. Dele el mismo cuidado, con las mismas precauciones.
  - id: equipment-and-laundry
    title:
      en: Shared equipment and laundry
      es: Equipo compartido y ropa
    body:
      en: |
        Germs also travel on things that residents share.

        ## Equipment

        Clean and disinfect reusable medical equipment and shared assistive devices **before and after each use**. Think of a shared blood pressure cuff or shower chair. Follow the maker's instructions.

        ## Laundry

        Keep dirty clothes, sheets and towels completely apart from clean ones.

        Did a cart carry dirty laundry? Clean and sanitize it well before you put clean laundry in it.

        ## Cleaning products

        - Keep toxic products away from food.
        - Make sure each container clearly says what is inside.
        - Lock them up whenever they are not in use.

        If you are called away while cleaning, lock the bottle up first. Do not leave it in a resident's bathroom.
      es: |
        Los gérmenes también viajan en las cosas que comparten los residentes.

        ## Equipo

        Limpie y desinfecte el equipo médico reutilizable y los aparatos de apoyo compartidos **antes y después de cada uso**. Por ejemplo, el aparato de la presión o la silla de baño. Siga las instrucciones del fabricante.

        ## Ropa

        Mantenga la ropa, las sábanas y las toallas sucias totalmente separadas de las limpias.

        ¿Usó un carrito para la ropa sucia? Límpielo y desinféctelo bien antes de poner ropa limpia.

        ## Productos de limpieza

        - Guarde los productos tóxicos lejos de los alimentos.
        - Revise que cada envase diga claramente qué contiene.
        - Déjelos bajo llave cuando no estén en uso.

        Si tiene que salir mientras limpia, guarde primero el envase bajo llave. No lo deje en el baño de un residente.
  - id: staff-health
    title:
      en: Your own health
      es: Su propia salud
    body:
      en: |
        Protecting residents starts with your own health.

        ## When you are new

        Within **30 days** of starting, give the facility a health care provider's statement that you have no signs of a contagious disease. The exam cannot be more than **6 months** old when you turn it in.

        Most new staff also need a one-time HIV and AIDS course within **30 days**. That course is separate from this lesson.

        ## Every year

        Show a negative tuberculosis test. If yours is positive, you need a provider's statement that you will not spread it.

        ## If you may be contagious

        Tell your supervisor. You must be taken off duty **right away**. You can return once a provider writes that you are not a risk to others.
      es: |
        La protección de los residentes empieza por su propia salud.

        ## Al empezar

        En sus primeros **30 días**, entregue una constancia médica de que no tiene señales de una enfermedad contagiosa. El examen no puede tener más de **6 meses** cuando la entregue.

        Casi todo el personal nuevo también debe tomar, una sola vez, un curso sobre VIH y sida en los primeros **30 días**. Ese curso es aparte de esta lección.

        ## Cada año

        Presente una prueba negativa de tuberculosis. Si da positivo, necesita una constancia médica de que no la va a transmitir.

        ## Si puede tener algo contagioso

        Avise a su supervisor. Debe dejar sus tareas **de inmediato**. Podrá volver cuando un profesional de la salud confirme por escrito que no hay riesgo de contagio.
