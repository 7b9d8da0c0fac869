"""Recognises the sample voicemails by their duration. espeak-ng spoke them from these texts."""

import wave
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from crewline.calls.summary_prompt import SummaryInput, VoicemailSummary

VOICEMAIL_DIRECTORY = Path(__file__).parent / "voicemails"


@dataclass(frozen=True)
class SampleVoicemail:
    duration_seconds: float
    transcript: str
    summary: str


SAMPLE_VOICEMAILS = {
    "en": SampleVoicemail(
        6.2,
        "Hello, the boiler has stopped and we have no hot water. Can you call me back, please?",
        "The boiler has stopped. Asks for a call back.",
    ),
    "nl": SampleVoicemail(
        11.0,
        "Goedemorgen, de radiator op zolder lekt. Ik heb de kraan dichtgedraaid en er staat "
        "een emmer onder. Kunt u vandaag iemand sturen? Ik ben de hele dag thuis.",
        "De radiator op zolder lekt. De kraan is dicht, wil een bezoek.",
    ),
    "de": SampleVoicemail(
        4.1,
        "Guten Tag, die Heizung ist kalt. Bitte rufen Sie an.",
        "Die Heizung ist kalt. Bittet um Rückruf.",
    ),
    "pl": SampleVoicemail(
        8.5,
        "Dzień dobry, tu Piotr. Cena jest w porządku. "
        "Czy montaż jest możliwy w tym tygodniu? Proszę o telefon.",
        "Zgadza się na ofertę. Pyta o termin montażu.",
    ),
}


class FakeTranscriber:
    async def transcribe_audio(self, wav_content: bytes) -> str:
        with wave.open(BytesIO(wav_content)) as file:
            seconds = file.getnframes() / file.getframerate()
        return min(
            SAMPLE_VOICEMAILS.values(), key=lambda item: abs(item.duration_seconds - seconds)
        ).transcript


def summarise_transcript(data: SummaryInput) -> VoicemailSummary:
    summaries = {item.transcript: item.summary for item in SAMPLE_VOICEMAILS.values()}
    return VoicemailSummary(summary=summaries.get(data.transcript, data.transcript[:100]))
