from crewline.knowledge.models import KnowledgeErrorCode


class ExtractionError(Exception):
    def __init__(self, code: KnowledgeErrorCode) -> None:
        super().__init__(f"text extraction failed with code={code}")
        self.code = code
