id: do-not-resuscitate-orders
position: 10
status: published
title:
  en: Do not resuscitate orders
  es: Órdenes de no resucitar
summary:
  en: What the yellow form means, where to find it, and what to do in an emergency.
  es: Qué significa el formulario amarillo, dónde encontrarlo y qué hacer en una emergencia.
citations:
  - '59A-36.011(11)'
  - '59A-36.009'
  - '429.255(3)(a)'
  - '429.255(4)'
  - '59A-36.010(3)(a)5.'
reviewedOn: 2027-01-10
lessons:
  - id: the-order
    title:
      en: The resident's choice
      es: La decisión del residente
    body:
      en: |
        A do not resuscitate order, or **DNRO**, is for a person who does not want CPR if their heart or breathing stops. In Florida it is DH Form 1896.

        At admission, the facility gives each resident or their representative this form and information about advance directives.

        ## It is always a choice

        The facility **cannot require** anyone to sign a DNRO, or to give one up, in order to move in or get care. It could lose its license for that.

        Never push a resident one way or the other. Pass their questions to the administrator or their health care provider.

        A DNRO is about resuscitation. The resident still gets all their usual care, and still needs help after a fall or an illness.
      es: |
        Una orden de no resucitar, o **DNRO**, es para quien no desea reanimación cardiopulmonar (CPR) si se le detiene el corazón o la respiración. En Florida es el formulario DH 1896.

        Al ingresar, cada residente o su representante recibe este formulario e información sobre las directivas anticipadas.

        ## Siempre es voluntaria

        El centro **no puede exigir** que alguien firme una DNRO, ni que renuncie a ella, para ingresar o recibir atención. Podría perder su licencia.

        Nunca presione al residente en un sentido ni en otro. Pase sus preguntas al administrador o al proveedor de salud.

        La DNRO trata de la reanimación. El residente sigue recibiendo todo su cuidado habitual y sigue necesitando ayuda si se cae o se enferma.
  - id: find-the-form
    title:
      en: Find the yellow form
      es: Ubique el formulario amarillo
    body:
      en: |
        Each resident's record must say whether they have a DNRO. If they do, a **yellow copy** goes in the record.

        If the facility has not received that copy, the record must show that it asked for one.

        In an emergency, medical staff must be able to get the form quickly. That is no time to start looking.

        ## Find out today

        - Which residents have a DNRO?
        - Where are the yellow forms kept?
        - Who can get to them at night?
        - Which residents are in hospice, and what number do you call?

        A relative saying "Mom would not want CPR" is not a DNRO. If you hear this, tell the administrator so that the family can get the right information.
      es: |
        El expediente de cada residente debe decir si tiene una DNRO. Si la tiene, se guarda allí una **copia amarilla**.

        Si el centro no ha recibido esa copia, el expediente debe mostrar que la pidió.

        En una emergencia, el personal médico debe poder obtener el formulario enseguida. Ese no es momento de ponerse a buscar.

        ## Averigüe hoy

        - ¿Qué residentes tienen una DNRO?
        - ¿Dónde se guardan los formularios amarillos?
        - ¿Quién tiene acceso a ellos de noche?
        - ¿Quiénes están en hospicio y a qué número se llama?

        Que un familiar diga "mamá no querría que la reanimaran" no es una DNRO. Si lo escucha, avise al administrador para que la familia reciba la información correcta.
  - id: in-an-emergency
    title:
      en: If the heart or breathing stops
      es: Si se detiene el corazón o la respiración
    body:
      en: |
        ## With a DNRO

        The facility must honor a properly completed order. Staff trained in CPR may hold back chest compressions, rescue breaths and the defibrillator (AED). The law protects staff who follow the order and the state's rules.

        ## In hospice

        **Call hospice immediately.** Its procedures come before the facility's own.

        ## Without a DNRO

        Do not decide for yourself that a resident would not want CPR. Call for emergency help and follow your training and the facility's procedure.

        Someone with a valid first aid and CPR card must be in the building at all times. A facility with **17 or more beds** must also have a working AED. Know who that person is and where the AED is kept.
      es: |
        ## Con una DNRO

        El centro debe respetar una orden debidamente completada. El personal capacitado en CPR puede abstenerse de dar compresiones y respiración artificial, y de usar el desfibrilador (AED). La ley protege a quien sigue la orden y las reglas del estado.

        ## En hospicio

        **Llame al hospicio de inmediato.** Sus procedimientos tienen prioridad sobre los del centro.

        ## Sin una DNRO

        No decida por su cuenta que el residente no querría reanimación. Pida ayuda de emergencia y siga su capacitación y el procedimiento del centro.

        Siempre debe haber en el centro alguien con tarjeta vigente de primeros auxilios y CPR. Un centro de **17 camas o más** también debe tener un AED que funcione. Sepa quién es esa persona y dónde está el AED.
