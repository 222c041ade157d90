id: medication-assistance
position: 11
status: published
title:
  en: Helping with medication
  es: Ayuda con los medicamentos
summary:
  en: A review of what trained, unlicensed staff may and may not do with a resident's medication.
  es: Un repaso de lo que el personal capacitado sin licencia puede y no puede hacer con los medicamentos.
citations:
  - '59A-36.011(6)'
  - '429.256'
  - '429.52(6)'
  - '59A-36.008'
reviewedOn: 2027-01-10
lessons:
  - id: before-you-help
    title:
      en: Before you help
      es: Antes de ayudar
    body:
      en: |
        Residents who can take their own medication should be encouraged to do so. Others may get help from trained staff who have no nursing license.

        ## What you need

        - To be at least **18 years old**
        - **6 hours** of training from a registered nurse or licensed pharmacist, before you start
        - **2 hours** of continuing education each year after that

        These lessons are a review. They do not replace that training or count as those hours.

        ## What the resident needs

        The resident must be medically stable. The resident or their legal representative must ask for the help and give **written informed consent**. The request must be documented.

        You help with routine medication, exactly as the label says.
      es: |
        Si un residente puede tomar sus medicamentos por su cuenta, anímelo a hacerlo. Los demás pueden recibir ayuda de personal capacitado sin licencia de enfermería.

        ## Qué necesita usted

        - Tener al menos **18 años**
        - **6 horas** de capacitación con un enfermero registrado o un farmacéutico con licencia, antes de empezar
        - Después, **2 horas** de educación continua cada año

        Estas lecciones son un repaso. No reemplazan esa capacitación ni cuentan para esas horas.

        ## Qué necesita el residente

        Su salud debe estar estable. El residente o su representante legal debe pedir la ayuda y dar su **consentimiento informado por escrito**. La solicitud debe quedar documentada.

        Usted ayuda con los medicamentos de rutina, tal como dice la etiqueta.
  - id: steps
    title:
      en: Step by step
      es: Paso a paso
    body:
      en: |
        Follow your facility's infection control policy. Then:

        - **Bring** the labeled container to the resident.
        - **Check**, in front of them, that it is theirs.
        - **Say** the medication's name and dose, unless they have signed a waiver.
        - **Take out** the prescribed amount and close the container.
        - **Place** the dose in their hand or in a cup. You may help lift the cup to their mouth.
        - **Watch** them take it.
        - **Return** the container to storage.
        - **Record** it immediately on the medication observation record.

        ## If the resident says no

        Nobody can be forced to take medication. Record refusals, missed doses and errors. Concerns about a reaction, or about doses not being taken, must go to the health care provider and into the resident's record.
      es: |
        Siga las normas de control de infecciones de su centro. Luego:

        - **Lleve** al residente el envase con su etiqueta.
        - **Confirme** delante de él que es el suyo.
        - **Diga** el nombre y la dosis, salvo que haya firmado una renuncia a ese aviso.
        - **Saque** la cantidad recetada y cierre el envase.
        - **Ponga** la dosis en su mano o en un vasito. Puede ayudarle a llevarse el vasito a la boca.
        - **Observe** que la tome.
        - **Guarde** el envase.
        - **Anótelo** de inmediato en el registro de medicamentos (MOR).

        ## Si el residente dice que no

        A nadie se le puede obligar a tomar un medicamento. Anote los rechazos, las dosis omitidas y los errores. Si le preocupa una reacción o que no tome sus dosis, hay que informarlo al proveedor de salud y anotarlo en el expediente.
  - id: limits
    title:
      en: What you may not do
      es: Lo que no puede hacer
    body:
      en: |
        Without a license, you may **not**:

        - Give an injection or prepare a syringe
        - Mix or calculate doses
        - Give medication through a tube
        - Irrigate a wound or use a product that removes dead skin
        - Help with rectal, urethral or vaginal medication
        - Help with the contents of a pill organizer
        - Judge a resident's condition or vital signs to decide on a dose

        You **may** measure a liquid, break a scored tablet or crush a tablet, as prescribed. You may bring a prefilled insulin pen for the resident to inject.

        ## "As needed" medication

        You may help only if the order is so specific that you have nothing to decide. The resident must ask for it, know they need it and understand what it is for.

        If the label is unclear, stop and tell the person in charge.
      es: |
        Sin licencia, usted **no puede**:

        - Inyectar ni preparar jeringuillas
        - Mezclar ni calcular dosis
        - Dar medicamentos por una sonda
        - Irrigar una herida ni usar productos que quitan tejido muerto
        - Ayudar con medicamentos rectales, uretrales o vaginales
        - Ayudar con el contenido de un pastillero
        - Evaluar el estado o los signos vitales del residente para decidir una dosis

        **Sí puede** medir un líquido, partir una tableta ranurada o triturar una tableta, según la receta. Puede llevarle al residente una pluma de insulina precargada para que él se inyecte.

        ## Medicamentos "según sea necesario"

        Solo puede ayudar si la orden es tan precisa que usted no tiene nada que decidir. El residente debe pedirlo, saber que lo necesita y entender para qué sirve.

        Si la etiqueta no está clara, deténgase y avise a la persona a cargo.
  - id: storage
    title:
      en: Store it safely
      es: Guárdelos de forma segura
    body:
      en: |
        Medication that the facility stores centrally must be **locked up at all times**. Lock the cart even if you step away for a moment.

        - Keep each resident's medication apart from the others, and closed.
        - Keep it away from dampness and extreme temperatures.
        - Lock refrigerated medication too: in a locked box, refrigerator or room.
        - Keep discontinued medication in its own marked area.
        - Never move pills from one storage bottle to another.

        Some residents keep their own medication. Their room must be locked when they are out, or the medication must be in a secure place where other residents cannot see it.

        Found something expired? Tell the person in charge. The facility must dispose of it within **30 days** and document that.
      es: |
        Los medicamentos que guarda el centro deben estar **siempre bajo llave**. Cierre el carrito aunque se aleje solo un momento.

        - Mantenga los de cada residente separados y bien cerrados.
        - Protéjalos de la humedad y las temperaturas extremas.
        - Los refrigerados también van bajo llave: en una caja, un refrigerador o un cuarto cerrado.
        - Guarde los suspendidos aparte, en un área marcada.
        - Nunca pase pastillas de un frasco a otro.

        Algunos residentes guardan sus propios medicamentos. Su cuarto debe quedar con llave cuando salen, o los medicamentos deben estar en un lugar seguro, fuera de la vista de otros residentes.

        ¿Encontró algo vencido? Avise a la persona a cargo. El centro debe desecharlo en un plazo de **30 días** y documentarlo.
